import type { PublicRider } from '@pumpfoil/core/api/sharing';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/row';
import { RiderName } from './rider-name';

interface Props {
  sessionId: string;
  rider: PublicRider;
  caption: string;
  leading: ReactNode;
  /** The figures at the end of the row. */
  children: ReactNode;
}

/** A ruled line that names a rider and opens their shared session. */
export function RiderRow({ sessionId, rider, caption, leading, children }: Props) {
  const navigation = useNavigation();
  return (
    <Row
      title={<RiderName rider={rider} />}
      subtitle={caption}
      leading={leading}
      trailing={<View style={styles.figures}>{children}</View>}
      onPress={() => navigation.navigate('SharedSession', { id: sessionId })}
    />
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end' } });
