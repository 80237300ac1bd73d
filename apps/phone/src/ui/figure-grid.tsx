import { Children, isValidElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { HAIRLINE, makeStyles, space } from './theme';

/** From this text size on, figures need a column's more room. */
const LARGE_TEXT_SCALE = 1.35;

/** Figures in ruled columns. */
export function FigureGrid({ columns = 2, children }: { columns?: number; children: ReactNode }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const across = fontScale >= LARGE_TEXT_SCALE ? Math.max(1, columns - 1) : columns;
  const figures = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.grid}>
      {figures.map((figure, index) => (
        <View
          key={figure.key}
          style={[styles.cell, { flexBasis: `${Math.floor(100 / across)}%` }, index % across > 0 && styles.parted]}
        >
          {figure}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    flexGrow: 1,
    paddingVertical: space.md,
    paddingRight: space.xs,
    borderBottomWidth: HAIRLINE,
    borderColor: colors.rule,
  },
  parted: { borderLeftWidth: HAIRLINE, paddingLeft: space.md },
}));
