import { useNavigation } from '@react-navigation/native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import { IconButton } from '../../ui/icon-button';
import { t } from './strings.ts';

export function ProfileButton() {
  const navigation = useNavigation();
  return <IconButton icon={CircleUserRound} label={t('title')} onPress={() => navigation.navigate('Profile')} />;
}
