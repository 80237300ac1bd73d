import { View } from 'react-native';
import { Section } from '../../ui/section';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { makeStyles, RADIUS, space } from '../../ui/theme';
import { BAND_COLORS, draftOf, speedText } from './setup-form.ts';
import { t } from './strings.ts';
import type { SetupForm } from './use-setup-form';
import { FACE } from './watch-face';

const BAND_LABELS = ['band0', 'band1', 'band2'] as const;

export function AlertsSection({ form }: { form: SetupForm }) {
  const styles = useStyles();
  const input = { unit: form.speedUnit, inputMode: 'decimal', placeholder: t('noLimit') } as const;
  return (
    <Section title={t('alerts')}>
      <View style={styles.pair}>
        <View style={styles.share}>
          <TextField label={t('low')} {...input} {...form.field('alertLow')} />
        </View>
        <View style={styles.share}>
          <TextField label={t('high')} {...input} {...form.field('alertHigh')} />
        </View>
      </View>
      <SwitchRow
        title={t('vibrate')}
        subtitle={t('vibrateHint')}
        value={form.values.vibrate}
        onChange={(on) => form.setFieldValue('vibrate', on)}
      />
    </Section>
  );
}

export function ColoursSection({ form }: { form: SetupForm }) {
  const styles = useStyles();
  const { units, colorBands } = draftOf(form.values);
  const shown = (index: number) =>
    Number.isNaN(colorBands[index].upToMs) ? '?' : speedText(units, colorBands[index].upToMs);
  return (
    <Section title={t('colours')}>
      <View style={styles.fields}>
        <View aria-hidden style={styles.scale}>
          {BAND_COLORS.map((color, index) => (
            <Text key={color} variant="value" align="center" numberOfLines={1} style={[styles.share, { color }]}>
              {index < BAND_LABELS.length ? `≤ ${shown(index)}` : `> ${shown(index - 1)}`}
            </Text>
          ))}
        </View>
        {BAND_LABELS.map((label, index) => (
          <TextField
            key={label}
            label={t(label)}
            unit={form.speedUnit}
            inputMode="decimal"
            hint={index === BAND_LABELS.length - 1 ? t('topBand') : undefined}
            {...form.field(`bandLimits.${index}`)}
          />
        ))}
      </View>
    </Section>
  );
}

const useStyles = makeStyles(() => ({
  pair: { flexDirection: 'row', gap: space.md, paddingBottom: space.sm },
  share: { flex: 1 },
  fields: { gap: space.md },
  scale: { flexDirection: 'row', paddingVertical: space.md, borderRadius: RADIUS, backgroundColor: FACE.ground },
}));
