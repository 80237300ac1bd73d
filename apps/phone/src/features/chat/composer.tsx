import { MAX_MESSAGE_LENGTH, messageTextSchema } from '@pumpfoil/core/api/chat';
import { useMutation } from '@tanstack/react-query';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { Platform, TextInput, type TextInputKeyPressEvent, View } from 'react-native';
import { useDiscardGuard } from '../../ui/discard';
import { FormFailure } from '../../ui/form';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { makeStyles, RADIUS, space, typeStyles, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useRulesGate } from '../moderation/rules-gate';
import { t } from './strings.ts';

const COUNT_FROM = MAX_MESSAGE_LENGTH * 0.9;
const HEIGHT = 48;

interface Props {
  canType: boolean;
  canSend: boolean;
  onSend(text: string): Promise<void>;
}

/** The text leaves the field only once the server has it. */
export function Composer({ canType, canSend, onSend }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const ensureRules = useRulesGate();
  const [draft, setDraft] = useState('');
  const text = messageTextSchema.safeParse(draft).data;
  const { length } = draft.trim();
  useDiscardGuard(length > 0);

  const sending = useMutation({
    async mutationFn(checked: string) {
      if (!(await ensureRules())) return;
      await onSend(checked);
      // What was typed in the meantime stays.
      setDraft((typed) => (typed.startsWith(draft) ? typed.slice(draft.length).trimStart() : typed));
    },
  });
  const ready = canSend && text !== undefined && !sending.isPending;
  const send = () => ready && sending.mutate(text);

  /** In a browser Enter sends and Shift+Enter breaks the line. A phone's return key breaks the line. */
  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const press = event.nativeEvent;
    if (press.key !== 'Enter' || ('shiftKey' in press && press.shiftKey)) return;
    if ('isComposing' in press && press.isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <>
      <FormFailure form={{ failure: sending.error }} />
      <View style={styles.line}>
        <TextInput
          multiline
          aria-label={t('message')}
          aria-disabled={!canType}
          placeholder={t('message')}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          editable={canType}
          value={draft}
          onChangeText={(typed) => {
            setDraft(typed);
            if (sending.isError) sending.reset();
          }}
          {...(Platform.OS === 'web' && { onKeyPress: sendOnEnter, rows: 1, disabled: !canType })}
          style={[styles.input, GROWS_IN_BROWSERS, !canType && styles.disabled]}
        />
        <Touchable
          aria-label={t('send')}
          disabled={!ready}
          onPress={send}
          style={[styles.send, !ready && styles.disabled]}
          pressedStyle={styles.pressed}
        >
          <Icon icon={SendHorizontal} color="onAccent" size={22} />
        </Touchable>
      </View>
      {length >= COUNT_FROM && (
        <Text variant="caption" color={length > MAX_MESSAGE_LENGTH ? 'danger' : 'muted'}>
          {t('length', { length, max: MAX_MESSAGE_LENGTH })}
        </Text>
      )}
    </>
  );
}

const GROWS_IN_BROWSERS = Platform.select<object>({ web: { fieldSizing: 'content' } });

const useStyles = makeStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: {
    flex: 1,
    fontFamily: typeStyles.body.fontFamily,
    fontSize: typeStyles.body.fontSize,
    color: colors.ink,
    minHeight: HEIGHT,
    maxHeight: 3 * HEIGHT,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.muted,
    borderRadius: RADIUS,
    backgroundColor: colors.panel,
  },
  send: {
    width: HEIGHT,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: colors.accent,
  },
  pressed: { opacity: 0.8 },
  disabled: { opacity: 0.4 },
}));
