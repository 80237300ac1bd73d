import type { Span } from '@pumpfoil/core/recording/recording';
import { useNavigation } from '@react-navigation/native';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import { Row } from '../../ui/row';
import { choiceOf } from './run-choice.ts';
import { t } from './strings.ts';

/** Leads from a run in its session to the comparison. */
export function CompareRunRow({ sessionId, run }: { sessionId: string; run: Span }) {
  const navigation = useNavigation();
  return (
    <Row
      icon={ChartSpline}
      title={t('compareThis')}
      onPress={() => navigation.navigate('CompareRuns', { a: choiceOf(sessionId, run) })}
    />
  );
}
