import { createContext, type ReactNode, use, useCallback, useState } from 'react';
import { Alert, Platform } from 'react-native';
import { common } from '../i18n/strings.ts';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface Question {
  title: string;
  /** What will happen, and whether it can be undone. */
  message: string;
  confirmLabel: string;
  destructive?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

// A phone asks through the system's dialog, which alone can open over a sheet. In browsers `Alert` does nothing.
const askSystem: Confirm = ({ title, message, confirmLabel, destructive }) =>
  new Promise((answer) =>
    Alert.alert(title, message, [
      { text: common('cancel'), style: 'cancel', onPress: () => answer(false) },
      { text: confirmLabel, style: destructive ? 'destructive' : 'default', onPress: () => answer(true) },
    ]),
  );

const ConfirmContext = createContext(askSystem);

/** `if (await confirm({ ... }))` asks before something that cannot be undone. */
export const useConfirm = (): Confirm => use(ConfirmContext);

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [open, setOpen] = useState<Question & { answer(confirmed: boolean): void }>();
  const askInSheet = useCallback<Confirm>((question) => new Promise((answer) => setOpen({ ...question, answer })), []);

  function close(confirmed: boolean) {
    open?.answer(confirmed);
    setOpen(undefined);
  }

  return (
    <ConfirmContext value={Platform.OS === 'web' ? askInSheet : askSystem}>
      {children}
      {open && (
        <Sheet
          visible
          title={open.title}
          onClose={() => close(false)}
          footer={
            <>
              <Button
                variant={open.destructive ? 'danger' : 'primary'}
                label={open.confirmLabel}
                onPress={() => close(true)}
              />
              <Button variant="plain" label={common('cancel')} onPress={() => close(false)} />
            </>
          }
        >
          <Text>{open.message}</Text>
        </Sheet>
      )}
    </ConfirmContext>
  );
}
