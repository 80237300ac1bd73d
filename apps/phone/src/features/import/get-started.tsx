import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { space } from '../../ui/theme';
import { ImportButton } from './import-button';
import { useImport } from './import-provider';
import { t } from './strings.ts';

/** For a rider without a session yet. */
export function GetStarted() {
  const { busy, start } = useImport();
  return (
    <View style={styles.buttons}>
      <Button variant="primary" icon={Play} label={t('tryDemo')} onPress={() => start('demo')} busy={busy === 'demo'} />
      <ImportButton />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { alignSelf: 'stretch', gap: space.sm } });
