import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { View } from 'react-native';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { useConfig } from '../config/use-config';
import { t as rules } from './rules/strings.ts';
import { t } from './strings.ts';

export function LinkRows({ onLeave }: { onLeave?(): void }) {
  const navigation = useNavigation();

  function open(screen: 'CommunityRules' | 'BlockedRiders') {
    onLeave?.();
    navigation.navigate(screen);
  }

  return (
    <View>
      <Row icon={ScrollText} title={rules('title')} onPress={() => open('CommunityRules')} />
      <Row icon={Ban} title={t('blockedRiders')} onPress={() => open('BlockedRiders')} />
    </View>
  );
}

/** Profile's section on the community. */
export function ModerationLinks() {
  if (!useConfig().community_enabled) return null;
  return (
    <Section title={t('community')}>
      <LinkRows />
    </Section>
  );
}
