import type { NamedTotals } from '@pumpfoil/core/api/progress';
import { descending, sort } from 'd3-array';
import Scale from 'lucide-react-native/icons/scale';
import { View } from 'react-native';
import { Banner } from '../../ui/banner';
import { Numeral } from '../../ui/figure';
import { Loaded } from '../../ui/loaded';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { makeStyles, space } from '../../ui/theme';
import { useFormat } from '../auth/account';
import { useTotalsBy } from '../progress/queries.ts';
import { t as progress } from '../progress/strings.ts';
import { quantityOf } from '../session-detail/figures/figures.ts';
import { t as figureLabel } from '../session-detail/figures/strings.ts';
import { t } from './strings.ts';

const FIGURES = ['avgSpeedMs', 'distPerPumpM', 'longestRunM'] as const;

export function CompareFoilsScreen() {
  const query = useTotalsBy('foilId');
  return (
    <Screen onRefresh={query.refetch}>
      <Loaded query={query}>{(foils) => <Rankings foils={foils} />}</Loaded>
    </Screen>
  );
}

function Rankings({ foils }: { foils: NamedTotals[] }) {
  if (foils.length === 0) return <EmptyState icon={Scale} title={t('noFoils')} text={t('noFoilsText')} />;
  return (
    <>
      {foils.length === 1 && <Banner text={t('oneFoil')} />}
      {FIGURES.map((figure) => (
        <Ranking key={figure} foils={foils} figure={figure} />
      ))}
      <Text variant="caption" color="muted">
        {t('foilsNote')}
      </Text>
    </>
  );
}

/** The foils by one figure, the best first. Each says how much riding its figure rests on. */
function Ranking({ foils, figure }: { foils: NamedTotals[]; figure: (typeof FIGURES)[number] }) {
  const styles = useStyles();
  const format = useFormat();
  const amountOf = (foil: NamedTotals) => foil[figure] ?? 0;
  const ranked = sort(foils, (a, b) => descending(amountOf(a), amountOf(b)));
  const best = amountOf(ranked[0]) || 1;
  return (
    <Section title={figureLabel(figure)}>
      <View role="list" aria-label={figureLabel(figure)}>
        {ranked.map((foil) => (
          <View key={foil.id} role="listitem">
            <Row
              title={foil.name}
              subtitle={`${progress('sessions', { count: foil.sessionCount })} · ${format.text(format.duration(foil.foilTimeS))}`}
              trailing={<Numeral quantity={quantityOf(format, foil, figure)} />}
            />
            <View
              style={[
                styles.bar,
                amountOf(foil) === best && styles.best,
                { width: `${(100 * amountOf(foil)) / best}%` },
              ]}
            />
          </View>
        ))}
      </View>
    </Section>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { height: space.xs, marginTop: -1, backgroundColor: colors.ink },
  best: { backgroundColor: colors.accent },
}));
