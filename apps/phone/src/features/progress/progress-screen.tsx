import { type NamedTotals, PERIODS, type Period } from '@pumpfoil/core/api/progress';
import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { Loaded } from '../../ui/loaded';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Segmented } from '../../ui/segmented';
import { EmptyState } from '../../ui/states';
import { t as compare } from '../compare/strings.ts';
import { GetStarted } from '../import/get-started';
import { FilterRow } from './filter-row';
import { useProgress } from './queries.ts';
import { t } from './strings.ts';
import { Trend } from './trend';

interface Choice {
  period: Period;
  foil?: NamedTotals;
  spot?: NamedTotals;
  /** One for each step back in time, so that each can be retraced. */
  cursors: string[];
}

export function ProgressScreen() {
  const navigation = useNavigation();
  const [choice, setChoice] = useState<Choice>({ period: 'week', cursors: [] });
  const { period, foil, spot, cursors } = choice;
  const change = (changes: Partial<Choice>) => setChoice({ ...choice, cursors: [], ...changes });
  const query = useProgress({ period, foilId: foil?.id, spotId: spot?.id, cursor: cursors.at(-1) });
  const { data, isPlaceholderData } = query;

  const isWhole = !(foil || spot || cursors.length > 0 || isPlaceholderData);
  if (isWhole && data && !data.nextCursor && data.items.every(({ sessionCount }) => sessionCount === 0)) {
    return (
      <Screen onRefresh={query.refetch}>
        <EmptyState icon={ChartColumn} title={t('empty')} text={t('emptyText')}>
          <GetStarted />
        </EmptyState>
      </Screen>
    );
  }

  const earlier = isPlaceholderData ? null : data?.nextCursor;
  return (
    <Screen onRefresh={query.refetch}>
      <Segmented
        label={t('period')}
        options={PERIODS.map((value) => ({ value, label: t(value) }))}
        value={period}
        onChange={(period) => change({ period })}
      />
      <Loaded query={query}>
        {(shown) => (
          <Trend
            period={shown.period}
            periods={shown.items}
            onEarlier={earlier ? () => change({ cursors: [...cursors, earlier] }) : undefined}
            onLater={cursors.length > 0 ? () => change({ cursors: cursors.slice(0, -1) }) : undefined}
          />
        )}
      </Loaded>
      <Section title={t('filter')}>
        <FilterRow by="foilId" chosen={foil} onChange={(foil) => change({ foil })} />
        <FilterRow by="spotId" chosen={spot} onChange={(spot) => change({ spot })} />
      </Section>
      <Section title={t('compare')}>
        <Row icon={ChartSpline} title={compare('runs')} onPress={() => navigation.navigate('CompareRuns')} />
        <Row icon={Scale} title={compare('foils')} onPress={() => navigation.navigate('CompareFoils')} />
      </Section>
    </Screen>
  );
}
