import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { Button } from '../../ui/button';
import { t } from './strings.ts';

export function ChatButton({ spotId }: { spotId: string }) {
  const navigation = useNavigation();
  return (
    <Button
      variant="primary"
      icon={MessagesSquare}
      label={t('open')}
      onPress={() => navigation.navigate('Chat', { id: spotId })}
    />
  );
}
