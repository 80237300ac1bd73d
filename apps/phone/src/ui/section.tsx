import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { HEAVY_RULE, makeStyles, space } from './theme';

interface Props {
  title: string;
  /** A note or a plain button at the end of the title's line. */
  action?: ReactNode;
  children?: ReactNode;
}

/** Opens with a heavy rule and a label. Its rows and figures bring their own hairlines. */
export function Section({ title, action, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <Text variant="label" heading style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  section: { borderTopWidth: HEAVY_RULE, borderColor: colors.ink },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1, paddingVertical: space.sm },
}));
