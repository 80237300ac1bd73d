import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type ColorName, useTheme } from '../../ui/theme';
import { t } from './strings.ts';

const BOX = 48;
const MIDDLE = BOX / 2;
const WING_PITCH = 8.5;

/** A closed outline whose corners take the given radii in turn, starting at the top. */
function polygon(corners: number, ...radii: number[]): string {
  const points = Array.from({ length: corners }, (_, index) => {
    const angle = (2 * Math.PI * index) / corners;
    const radius = radii[index % radii.length];
    return `${MIDDLE + radius * Math.sin(angle)} ${MIDDLE - radius * Math.cos(angle)}`;
  });
  return `M${points.join('L')}Z`;
}

/** Front wings seen from above, stacked like stripes of rank. */
function wings(count: number): string {
  const tipY = (index: number) => MIDDLE + 4 + (index - (count - 1) / 2) * WING_PITCH;
  return Array.from({ length: count }, (_, index) => `M11 ${tipY(index)}q5 -6 13 -9q8 3 13 9l-13 -3.5Z`).join('');
}

const RING = 'M24 3a21 21 0 1 0 0 42a21 21 0 1 0 0 -42Z';

/** By level. They differ in shape, so that they can be told apart without colour and beside a name. */
const LOOKS: { outline: string; line: ColorName; fill: ColorName; mark: ColorName; dashes?: string }[] = [
  { outline: RING, line: 'muted', fill: 'ground', mark: 'muted', dashes: '4 4.25' },
  { outline: RING, line: 'ink', fill: 'ground', mark: 'ink' },
  { outline: polygon(6, 22), line: 'ink', fill: 'ink', mark: 'ground' },
  { outline: polygon(24, 22.5, 19), line: 'accent', fill: 'accent', mark: 'onAccent' },
];
const FLAT_WATER = 'M14 23h20v2h-20Z';

export const badgeName = (level: number) => (level === 0 ? t('noBadge') : t('badge', { level }));

/** A rider's supporter badge, levels 0 to 3. */
export function Badge({ level, size = 20 }: { level: number; size?: number }) {
  const { colors } = useTheme();
  const { outline, line, fill, mark, dashes } = LOOKS[level];
  return (
    <View accessible role="img" aria-label={badgeName(level)}>
      <Svg width={size} height={size} viewBox={`0 0 ${BOX} ${BOX}`}>
        <Path d={outline} fill={colors[fill]} stroke={colors[line]} strokeWidth={2.5} strokeDasharray={dashes} />
        <Path d={level === 0 ? FLAT_WATER : wings(level)} fill={colors[mark]} />
      </Svg>
    </View>
  );
}
