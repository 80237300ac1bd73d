import type { ReactNode } from 'react';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import type { RideStats } from '../ride/ride.ts';
import { FigureList } from './figure-list';
import { type FigureName, headlineOf } from './figures.ts';
import { t } from './strings.ts';

const GROUPS: { title: 'onFoil' | 'technique' | 'effort' | 'session'; names: FigureName[]; ofRuns: boolean }[] = [
  { title: 'onFoil', names: ['avgSpeedMs', 'maxSpeedMs', 'max3sSpeedMs', 'longestRunS'], ofRuns: true },
  {
    title: 'technique',
    names: ['pumpCount', 'avgPumpHz', 'distPerPumpM', 'glideCount', 'longestGlideS'],
    ofRuns: true,
  },
  { title: 'effort', names: ['avgHr', 'maxHr', 'powerW'], ofRuns: false },
  { title: 'session', names: ['totalDistM', 'totalTimeS', 'gpsCoverage'], ofRuns: false },
];

/** Every figure of a session that is not in its headline. */
export function FigureGroups({ stats, underEffort }: { stats: RideStats; underEffort?: ReactNode }) {
  const headline = headlineOf(stats);
  return GROUPS.filter(({ ofRuns }) => stats.runCount > 0 || !ofRuns).map(({ title, names }) => {
    const shown = names.filter((name) => name in stats && !headline.includes(name));
    return (
      shown.length > 0 && (
        <Section key={title} title={t(title)}>
          <FigureList values={stats} names={shown} size="value" />
          {title === 'technique' && stats.pumpCount === null && (
            <Text variant="caption" color="muted" style={{ paddingTop: space.sm }}>
              {t('noMotion')}
            </Text>
          )}
          {title === 'effort' && underEffort}
        </Section>
      )
    );
  });
}
