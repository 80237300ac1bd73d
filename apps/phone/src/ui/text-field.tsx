import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useId } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';
import { useAnnouncement } from './announce';
import { Icon } from './icon';
import { Text } from './text';
import { makeStyles, RADIUS, space, typeStyles, useTheme } from './theme';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  /** Under the field, until an error takes its place. */
  hint?: string;
  unit?: string;
}

export function TextField({ label, error, hint, unit, ...input }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const noteId = useId();
  const note = error ?? hint;
  useAnnouncement(error);
  const description = Platform.select({
    web: { 'aria-invalid': Boolean(error), 'aria-describedby': note ? noteId : undefined },
    default: { accessibilityHint: note },
  });
  return (
    <View style={styles.field}>
      <Text variant="label" color="muted" aria-hidden>
        {label}
      </Text>
      <View style={styles.box}>
        <TextInput
          aria-label={unit ? `${label} (${unit})` : label}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            unit ? styles.beforeUnit : null,
            error ? styles.invalid : null,
            input.editable === false && styles.disabled,
          ]}
          {...description}
          {...input}
        />
        {unit ? (
          <Text color="muted" aria-hidden style={styles.unit}>
            {unit}
          </Text>
        ) : null}
      </View>
      {note ? (
        <View id={noteId} role={error ? 'alert' : undefined} style={styles.note}>
          {error ? <Icon icon={CircleAlert} color="danger" size={18} /> : null}
          <Text variant="caption" color={error ? 'danger' : 'muted'} style={styles.noteText}>
            {note}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  field: { gap: space.xs },
  box: { justifyContent: 'center' },
  input: {
    fontFamily: typeStyles.body.fontFamily,
    fontSize: typeStyles.body.fontSize,
    color: colors.ink,
    minHeight: 48,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.muted,
    borderRadius: RADIUS,
    backgroundColor: colors.panel,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  beforeUnit: { paddingRight: 64 },
  invalid: { borderColor: colors.danger },
  disabled: { opacity: 0.5 },
  unit: { position: 'absolute', right: space.md, pointerEvents: 'none' },
  note: { flexDirection: 'row', gap: space.xs },
  noteText: { flex: 1 },
}));
