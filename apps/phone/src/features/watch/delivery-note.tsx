import { Platform, View } from 'react-native';
import { useAnnouncement } from '../../ui/announce';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme';
import { deliveryOf } from './config-sender.ts';
import { t } from './strings.ts';
import type { SetupForm } from './use-setup-form';
import { useWatchStatus } from './use-watch-status';

/** Says whether the watch has what the screen shows. */
export function DeliveryNote({ form }: { form: SetupForm }) {
  const note = useNote(form);
  useAnnouncement(note?.text);
  return (
    <View role="status">
      {note && (
        <Text variant="caption" color={note.color} align="center">
          {note.text}
        </Text>
      )}
    </View>
  );
}

function useNote({
  submitCount,
  errors,
  hasUnsent,
  sentVersion: version,
}: SetupForm): { text: string; color: ColorName } | null {
  const status = useWatchStatus();
  // Repeated here, because the input at fault may be scrolled out of view.
  const reason = [errors.alertLow, errors.alertHigh, errors.bandLimits].flat().find(Boolean);
  if (submitCount > 0 && reason) return { text: t('invalid', { reason }), color: 'danger' };
  if (hasUnsent) return { text: t('unsent'), color: 'muted' };
  if (version === undefined) return null;
  if (Platform.OS !== 'ios') return { text: t('needsIphone', { version }), color: 'muted' };
  const delivery = deliveryOf(version, status);
  return { text: t(delivery, { version }), color: delivery === 'onWatch' ? 'good' : 'warning' };
}
