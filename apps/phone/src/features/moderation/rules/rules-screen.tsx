import { Screen } from '../../../ui/screen';
import { Contact } from './contact';
import { RuleList } from './rule-list';

export function RulesScreen() {
  return (
    <Screen>
      <RuleList />
      <Contact />
    </Screen>
  );
}
