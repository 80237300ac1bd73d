import { useNavigation } from '@react-navigation/native';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { useConfig } from '../config/use-config';
import { t } from './strings.ts';
import { WAYS_ON } from './ways-on';

export function WaysOnList() {
  const navigation = useNavigation();
  const config = useConfig();
  return (
    <Section title={t('waysOn')}>
      {WAYS_ON.filter(({ flag }) => !flag || config[flag]).map(({ screen, title, icon }) => (
        <Row key={screen} title={title} icon={icon} onPress={() => navigation.navigate(screen)} />
      ))}
    </Section>
  );
}
