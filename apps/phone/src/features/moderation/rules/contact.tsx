import Mail from 'lucide-react-native/icons/mail';
import { Linking } from 'react-native';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { useConfig } from '../../config/use-config';
import { t } from './strings.ts';

// A phone without a mail app refuses the link. The address is on the screen all the same.
const writeTo = (address: string) => Linking.openURL(`mailto:${address}`).catch(() => {});

export function Contact() {
  const { contactEmail } = useConfig();
  return (
    <Section title={t('contact')}>
      {contactEmail ? (
        <Row icon={Mail} title={t('write')} subtitle={contactEmail} onPress={() => void writeTo(contactEmail)} />
      ) : (
        <Text color="muted">{t('noContact')}</Text>
      )}
    </Section>
  );
}
