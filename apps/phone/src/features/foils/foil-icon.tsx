import type { LucideIcon, LucideProps } from 'lucide-react-native';
import { forwardRef } from 'react';
import Svg, { Path } from 'react-native-svg';

/** A board on its mast and wing, from the front. Lucide has no foil, so this is drawn on its grid. */
export const FoilIcon: LucideIcon = forwardRef(({ color, size, strokeWidth }: LucideProps, _ref) => (
  <Svg width={size} height={size} viewBox="0 0 24 24">
    <Path
      d="M8 3h8a2 2 0 0 1 0 4H8a2 2 0 0 1 0-4zM12 7v11M2 21q10-6 20 0"
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
    />
  </Svg>
));
