import { View } from 'react-native';
import { common } from '../../i18n/strings.ts';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { makeStyles, space } from '../../ui/theme';
import type { ImportProgress, ImportReport } from './import-files.ts';
import { Report, reportTitle } from './report';
import { t } from './strings.ts';

interface Props {
  shown: ImportProgress | ImportReport | undefined;
  onCancel(): void;
  onClose(): void;
  onOpen(id: string): void;
}

/** A running import, and then what became of it. */
export function ImportSheet({ shown, onCancel, onClose, onOpen }: Props) {
  if (!shown) return null;
  if ('lines' in shown) {
    return (
      <Sheet
        visible
        title={reportTitle(shown)}
        onClose={onClose}
        footer={<Button label={common('done')} onPress={onClose} />}
      >
        <Report report={shown} onOpen={onOpen} />
      </Sheet>
    );
  }
  return (
    <Sheet
      visible
      title={t('importing')}
      onClose={onCancel}
      footer={<Button label={common('cancel')} onPress={onCancel} />}
    >
      <Progress {...shown} />
    </Sheet>
  );
}

function Progress({ name, share, found }: ImportProgress) {
  const styles = useStyles();
  const percent = Math.floor(share * 100);
  return (
    <View style={styles.progress}>
      <Text variant="strong" numberOfLines={1}>
        {name}
      </Text>
      <View
        role="progressbar"
        aria-label={t('importing')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <Text variant="caption" color="muted">
        {t('found', { count: found })}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  progress: { gap: space.sm },
  track: { height: space.sm, backgroundColor: colors.rule },
  bar: { height: '100%', backgroundColor: colors.accent },
}));
