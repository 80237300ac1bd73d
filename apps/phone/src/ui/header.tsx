import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { t } from './strings.ts';
import { Text } from './text';
import { column, GUTTER, makeStyles, space } from './theme';

/** The stack's header: Back, the screen's title, and its `headerLeft` and `headerRight`. */
export function Header({ navigation, options, back }: NativeStackHeaderProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View role="banner" style={[styles.bar, { paddingTop: top }]}>
      <View style={[styles.content, !back && styles.withoutBack]}>
        {back && <IconButton icon={ArrowLeft} label={t('back')} onPress={navigation.goBack} />}
        {options.headerLeft?.({})}
        <Text variant="title" heading={1} numberOfLines={1} style={styles.title}>
          {options.title}
        </Text>
        {options.headerRight?.({})}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { backgroundColor: colors.ground },
  content: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 56,
    paddingHorizontal: space.xs,
  },
  withoutBack: { paddingLeft: GUTTER, gap: space.sm },
  title: { flex: 1 },
}));
