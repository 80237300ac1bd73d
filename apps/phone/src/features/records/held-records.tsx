import { useNavigation } from '@react-navigation/native';
import { Pennant } from '../../ui/pennant';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { recordLabel } from './metrics.ts';
import { t } from './strings.ts';
import { useRecords } from './use-records.ts';

/** A first session holds every record, and must not fill the screen with them. */
const MAX_NAMED = 3;

function namesOf(labels: string[]): string {
  if (labels.length <= MAX_NAMED) return labels.join(', ');
  const named = labels.slice(0, MAX_NAMED - 1);
  return t('andMore', { names: named.join(', '), more: labels.length - named.length });
}

/** One row that names the records of a session and leads to all. Without any, nothing. */
export function HeldRecords({ sessionId }: { sessionId: string }) {
  const navigation = useNavigation();
  const held = useRecords().data?.filter((record) => record.sessionId === sessionId) ?? [];
  if (held.length === 0) return null;
  return (
    <Row
      leading={<Pennant size={22} />}
      title={
        <Text variant="strong" color="accent">
          {t('holds', { count: held.length })}
        </Text>
      }
      subtitle={namesOf(held.map(({ metric }) => recordLabel(metric)))}
      onPress={() => navigation.navigate('Records')}
    />
  );
}
