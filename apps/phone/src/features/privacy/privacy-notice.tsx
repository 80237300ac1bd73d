import { Platform } from 'react-native';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useConfig } from '../config/use-config';
import { t } from './strings.ts';

const Point = ({ title, text }: { title: string; text: string }) => (
  <Row title={title}>
    <Text selectable>{text}</Text>
  </Row>
);

type Topic =
  | 'account'
  | 'sessions'
  | 'contributions'
  | 'traffic'
  | 'device'
  | 'riders'
  | 'staff'
  | 'mapbox'
  | 'apple'
  | 'export'
  | 'delete';

const points = (...topics: Topic[]) =>
  topics.map((topic) => <Point key={topic} title={t(topic)} text={t(`${topic}Text`)} />);

/** What is stored and who sees it, with this server's map provider and contact. */
export function PrivacyNotice() {
  const { mapStyleUrl, mapStyleUrlDark, contactEmail } = useConfig();
  const mapHosts = new Set([mapStyleUrl, mapStyleUrlDark].flatMap((url) => (url ? new URL(url).host : [])));
  return (
    <>
      <Text variant="value">{t('promise')}</Text>
      <Section title={t('stored')}>{points('account', 'sessions', 'contributions', 'traffic', 'device')}</Section>
      <Section title={t('seen')}>
        {points('riders', 'staff')}
        <Point
          title={t('maps')}
          text={mapHosts.size > 0 ? t('mapsText', { host: [...mapHosts].join(', ') }) : t('noMapsText')}
        />
        {Platform.OS !== 'web' && points('mapbox')}
        {points('apple')}
      </Section>
      <Section title={t('choices')}>
        {points('export', 'delete')}
        <Point
          title={t('contact')}
          text={contactEmail ? t('contactText', { email: contactEmail }) : t('noContactText')}
        />
      </Section>
    </>
  );
}
