import { View } from 'react-native';
import { errorText } from '../../i18n/errors.ts';
import { common } from '../../i18n/strings.ts';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { makeStyles, RADIUS } from '../../ui/theme';
import { useFormat } from '../auth/account';
import { sessionCaption } from '../history/session-caption.ts';
import { t as runText } from '../session-detail/runs/strings.ts';
import type { Side } from './run-choice.ts';
import { t } from './strings.ts';
import { useChosenRun } from './use-chosen-run.ts';

interface Props {
  side: Side;
  onPress(): void;
}

/** Names one of the two runs, and is the chart's key to its colour. */
export function RunSlot({ choice, ...slot }: Props & { choice: string | undefined }) {
  return choice ? <ChosenSlot choice={choice} {...slot} /> : <SlotRow title={t('choose')} {...slot} />;
}

function ChosenSlot({ choice, ...slot }: Props & { choice: string }) {
  const format = useFormat();
  const { session, runs, chosen, error } = useChosenRun(choice);
  if (error) return <SlotRow title={t('choose')} subtitle={errorText(error)} {...slot} />;
  if (!session || !runs) return <SlotRow title={common('loading')} {...slot} />;
  if (!chosen) return <SlotRow title={t('choose')} subtitle={t('gone')} {...slot} />;
  const number = runs.indexOf(chosen.run) + 1;
  return (
    <SlotRow
      title={`${format.date(session.startedAt, session.timeZone)} · ${runText('run', { number })}`}
      subtitle={sessionCaption(format, session)}
      {...slot}
    />
  );
}

function SlotRow({ side, ...row }: Props & { title: string; subtitle?: string }) {
  const styles = useStyles();
  return (
    <Row
      {...row}
      leading={
        <View style={[styles.mark, styles[side.color]]}>
          <Text variant="value" color="ground" align="center">
            {side.letter}
          </Text>
        </View>
      }
    />
  );
}

const useStyles = makeStyles((colors) => ({
  mark: { minWidth: 32, minHeight: 32, justifyContent: 'center', borderRadius: RADIUS },
  accent: { backgroundColor: colors.accent },
  ink: { backgroundColor: colors.ink },
}));
