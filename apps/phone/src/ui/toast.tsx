import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from './announce';
import { Text } from './text';
import { column, GUTTER, makeStyles, RADIUS, space, TARGET } from './theme';
import { Touchable } from './touchable';

interface Toast {
  text: string;
  action?: { label: string; onPress(): void };
}

const SHOWN_MS = 5000;
const SHOWN_WITH_ACTION_MS = 10_000;

const ToastContext = createContext<(toast: Toast) => void>(() => {});

/** `toast({ text })` says that something has happened. A new one takes the place of the last. */
export const useToast = () => use(ToastContext);

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast>();
  useAnnouncement(toast?.text);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function act() {
    setToast(undefined);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      <View aria-live="polite" style={[styles.stage, { bottom: bottom + space.lg }]}>
        {toast && (
          <View role="status" style={styles.toast}>
            <Text variant="caption" color="ground" style={styles.text}>
              {toast.text}
            </Text>
            {toast.action && (
              <Touchable onPress={act} style={styles.action} pressedStyle={styles.actionPressed}>
                <Text variant="strong" color="ground">
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
          </View>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = makeStyles((colors) => ({
  stage: { position: 'absolute', left: GUTTER, right: GUTTER, pointerEvents: 'box-none' },
  // Only the action takes touches: whatever lies under the words stays usable.
  toast: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET,
    borderRadius: RADIUS,
    backgroundColor: colors.ink,
    pointerEvents: 'box-none',
  },
  text: { flex: 1, paddingHorizontal: space.lg, paddingVertical: space.md, pointerEvents: 'none' },
  action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: space.lg },
  actionPressed: { backgroundColor: colors.muted },
}));
