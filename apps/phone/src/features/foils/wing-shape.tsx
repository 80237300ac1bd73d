import type { Dimensions } from '@pumpfoil/core/api/foils';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme';

/** Wings up to this span share one scale, so that a list compares them. */
const FRAME_SPAN_MM = 1900;
const WIDTH = 64;
const HEIGHT = 32;
/** The share of the chord that lies ahead of the line between the tips. */
const AHEAD_OF_TIPS = 0.8;

/** An elliptical wing of this span and area, seen from above, with its fuselage and stabiliser. */
export function WingShape({ wingAreaCm2, spanMm }: Pick<Dimensions, 'wingAreaCm2' | 'spanMm'>) {
  const { colors } = useTheme();
  const scale = WIDTH / Math.max(spanMm, FRAME_SPAN_MM);
  const planform = (span: number, chord: number, tipsY: number) =>
    `M${-span / 2} ${tipsY}a${span / 2} ${chord * AHEAD_OF_TIPS} 0 0 1 ${span} 0` +
    `a${span / 2} ${chord * (1 - AHEAD_OF_TIPS)} 0 0 1 ${-span} 0`;
  const rootChordMm = (4 / Math.PI) * ((wingAreaCm2 * 100) / spanMm);
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT} viewBox={`${-WIDTH / 2} 0 ${WIDTH} ${HEIGHT}`}>
        <Path d={`M-0.5 9h1v18h-1z${planform(13, 2.5, 28)}`} fill={colors.muted} />
        <Path d={planform(spanMm * scale, rootChordMm * scale, 9)} fill={colors.ink} />
      </Svg>
    </View>
  );
}
