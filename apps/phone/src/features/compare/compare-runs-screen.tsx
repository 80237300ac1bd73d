import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useRecords } from '../records/use-records.ts';
import { useSessions } from '../sessions/use-sessions';
import { SIDES, type Side } from './run-choice.ts';
import { RunComparison } from './run-comparison';
import { RunPicker } from './run-picker';
import { RunSlot } from './run-slot';
import { t } from './strings.ts';

type Choices = { a?: string; b?: string };

/** Until the rider chooses: the best run of their latest session, against their best run of all. */
function useChoices(chosen: Choices | undefined): Choices {
  const latest = useSessions().sessions.find(({ stats }) => stats?.runCount)?.id;
  const record = useRecords().data?.find(({ metric }) => metric === 'longestRunDist')?.sessionId;
  const a = chosen?.a ?? latest;
  // A run of the record's own session may be the record itself.
  return { a, b: chosen?.b ?? (record && !a?.startsWith(record) ? record : undefined) };
}

export function CompareRunsScreen({ route }: StaticScreenProps<Choices | undefined>) {
  const navigation = useNavigation('CompareRuns');
  const choices = useChoices(route.params);
  const { a, b } = choices;
  const [picking, setPicking] = useState<Side>();
  return (
    <Screen flush>
      <View>
        {SIDES.map((side) => (
          <RunSlot key={side.param} side={side} choice={choices[side.param]} onPress={() => setPicking(side)} />
        ))}
      </View>
      {a && b ? <RunComparison key={a + b} a={a} b={b} /> : <Text color="muted">{t('chooseBoth')}</Text>}
      {picking && (
        <RunPicker
          onClose={() => setPicking(undefined)}
          onChoose={(choice) => {
            setPicking(undefined);
            navigation.setParams({ ...choices, [picking.param]: choice });
          }}
        />
      )}
    </Screen>
  );
}
