import { Screen } from '../../ui/screen';
import { WaysOnList } from './ways-on-list';

export function HomeScreen() {
  return (
    <Screen>
      <WaysOnList />
    </Screen>
  );
}
