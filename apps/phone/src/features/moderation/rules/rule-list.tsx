import Flag from 'lucide-react-native/icons/flag';
import Handshake from 'lucide-react-native/icons/handshake';
import Lock from 'lucide-react-native/icons/lock';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../ui/row';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { t } from './strings.ts';

export function RuleList() {
  return (
    <View>
      <Text style={styles.intro}>{t('intro')}</Text>
      <Row icon={Handshake} title={t('respect')} subtitle={t('respectText')} />
      <Row icon={Lock} title={t('privacy')} subtitle={t('privacyText')} />
      <Row icon={MapPinCheck} title={t('honesty')} subtitle={t('honestyText')} />
      <Row icon={Flag} title={t('enforcement')} subtitle={t('enforcementText')} />
    </View>
  );
}

const styles = StyleSheet.create({ intro: { paddingBottom: space.xl } });
