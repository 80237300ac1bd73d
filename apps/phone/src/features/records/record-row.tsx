import type { PersonalRecord, RecordMetric } from '@pumpfoil/core/api/records';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Numeral } from '../../ui/figure';
import { Pennant } from '../../ui/pennant';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useFormat } from '../auth/account';
import { recordLabel, recordQuantity } from './metrics.ts';
import { t } from './strings.ts';

export function RecordRow({ record, isNew }: { record: PersonalRecord; isNew: boolean }) {
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Row
      title={recordLabel(record.metric)}
      onPress={() => navigation.navigate('SessionDetail', { id: record.sessionId })}
      trailing={
        <View style={styles.value}>
          {isNew && <Pennant label={t('fromLatest')} />}
          <Numeral quantity={recordQuantity(format, record)} color={isNew ? 'accent' : 'ink'} />
        </View>
      }
    >
      <Text variant="caption" color="muted" numberOfLines={1}>
        {[format.date(record.startedAt, record.timeZone), record.spotName].filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}

/** A metric that was never measured, with what it takes where that is known. */
export function OpenRecordRow({ metric }: { metric: RecordMetric }) {
  const needsMotion = metric === 'pumpCount' || metric === 'runPumpCount';
  return (
    <Row
      title={recordLabel(metric)}
      subtitle={metric === 'power' ? t('needsFoil') : needsMotion ? t('needsMotion') : null}
      trailing={<Numeral quantity={null} placeholder="—" />}
    />
  );
}

const styles = StyleSheet.create({ value: { flexDirection: 'row', alignItems: 'center', gap: space.sm } });
