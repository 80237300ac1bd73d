import type { PersonalRecord, RecordMetric } from '@pumpfoil/core/api/records';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/banner';
import { Loaded } from '../../ui/loaded';
import { Pennant } from '../../ui/pennant';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { GetStarted } from '../import/get-started';
import { useSessions } from '../sessions/use-sessions';
import { OpenRecordRow, RecordRow } from './record-row';
import { t } from './strings.ts';
import { useRecords } from './use-records.ts';

const GROUPS: { title: 'ofRun' | 'ofSession'; metrics: RecordMetric[] }[] = [
  {
    title: 'ofRun',
    metrics: ['longestRunDist', 'longestRunTime', 'runPumpCount', 'longestGlide', 'maxSpeed', 'max3s'],
  },
  { title: 'ofSession', metrics: ['foilDist', 'foilTime', 'pumpCount', 'power'] },
];

export function RecordsScreen() {
  const query = useRecords();
  return (
    <Screen onRefresh={query.refetch}>
      <Loaded query={query}>
        {(records) => (records.length > 0 ? <RecordSheet records={records} /> : <NoRecords />)}
      </Loaded>
    </Screen>
  );
}

function NoRecords() {
  return (
    <EmptyState icon={Trophy} title={t('empty')} text={t('emptyText')}>
      <GetStarted />
    </EmptyState>
  );
}

function RecordSheet({ records }: { records: PersonalRecord[] }) {
  const latest = useSessions().sessions.find((session) => !session.simulated);
  const isNew = ({ sessionId }: PersonalRecord) => sessionId === latest?.id;
  return (
    <>
      {records[0].simulated && <Banner text={t('fromDemo')} />}
      {GROUPS.map(({ title, metrics }) => (
        <Section key={title} title={t(title)}>
          {metrics.map((metric) => {
            const record = records.find((held) => held.metric === metric);
            if (!record) return <OpenRecordRow key={metric} metric={metric} />;
            return <RecordRow key={metric} record={record} isNew={isNew(record)} />;
          })}
        </Section>
      ))}
      {records.some(isNew) && (
        <View style={styles.key}>
          <Pennant />
          <Text variant="caption" color="muted">
            {t('fromLatest')}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ key: { flexDirection: 'row', alignItems: 'center', gap: space.sm } });
