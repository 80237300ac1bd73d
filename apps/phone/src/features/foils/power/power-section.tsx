import type { Dimensions } from '@pumpfoil/core/api/foils';
import { easiestSpeedMs, GEAR_KG, mostEfficientSpeedMs, powerModel, powerWAt } from '@pumpfoil/core/foils/power';
import { StyleSheet } from 'react-native';
import { Figure } from '../../../ui/figure';
import { FigureGrid } from '../../../ui/figure-grid';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { useFormat } from '../../auth/account';
import { PowerCurve } from './power-curve';
import { t } from './strings.ts';
import { weightText } from './weight-field.ts';

/** What a foil asks of this rider. */
export function PowerSection({ foil, riderWeightKg }: { foil: Dimensions; riderWeightKg: number }) {
  const format = useFormat();
  const model = powerModel(foil, riderWeightKg);
  const [efficientMs, easiestMs] = [mostEfficientSpeedMs(model), easiestSpeedMs(model)];
  return (
    <Section title={t('powerAt', { weight: weightText(riderWeightKg) })}>
      <FigureGrid>
        <Figure label={t('efficientSpeed')} quantity={format.speed(efficientMs)} />
        <Figure label={t('efficientPower')} quantity={format.power(powerWAt(model, efficientMs))} />
      </FigureGrid>
      <PowerCurve model={model} />
      <Text variant="caption" color="muted" style={styles.key}>
        {t('key', {
          speed: format.text(format.speed(easiestMs)),
          power: format.text(format.power(powerWAt(model, easiestMs))),
          stall: format.text(format.speed(model.stallSpeedMs)),
        })}
      </Text>
    </Section>
  );
}

export function PowerExplanation() {
  return (
    <Section title={t('how')}>
      <Text>{t('explanation', { gear: String(GEAR_KG) })}</Text>
    </Section>
  );
}

const styles = StyleSheet.create({ key: { paddingTop: space.sm } });
