import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useRecords } from '../records/use-records.ts';
import { useSessions } from '../sessions/use-sessions';
import { parseChoice, SIDES, type Side } from './run-choice.ts';
import { RunComparison } from './run-comparison';
import { RunPicker } from './run-picker';
import { RunSlot } from './run-slot';
import { t } from './strings.ts';

type Choices = { a?: string; b?: string };

/** Until the rider chooses: the latest session's best run, against the record or else the best of another session. */
function useChoices(chosen: Choices | undefined): Choices {
  const recent = useSessions().sessions.flatMap(({ id, stats }) => (stats?.runCount ? id : []));
  const records = useRecords();
  const record = records.data?.find(({ metric }) => metric === 'longestRunDist')?.sessionId;
  const a = chosen?.a ?? recent.at(0);
  const rivals = records.isPending ? [] : [record, ...recent];
  return { a, b: chosen?.b ?? rivals.find((id) => id && a && id !== parseChoice(a).sessionId) };
}

export function CompareRunsScreen({ route }: StaticScreenProps<Choices | undefined>) {
  const navigation = useNavigation();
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
            navigation.navigate('CompareRuns', { ...choices, [picking.param]: choice });
          }}
        />
      )}
    </Screen>
  );
}
