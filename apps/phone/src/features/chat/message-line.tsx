import type { ChatMessage } from '@pumpfoil/core/api/chat';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { GUTTER, HAIRLINE, makeStyles, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useAccount, useFormat } from '../auth/account';
import { RiderName } from '../sharing/rider-name';
import type { Line } from './lines.ts';
import { t } from './strings.ts';

interface Props extends Line {
  onPress(message: ChatMessage): void;
}

export function MessageLine({ message, opensDay, opensTurn, onPress }: Props) {
  const styles = useStyles();
  const format = useFormat();
  const { author, sentAt, text, userId } = message;
  const isOwn = userId === useAccount().id;

  const head = opensTurn && (
    <View style={styles.head}>
      <View style={styles.name}>
        {author ? <RiderName rider={author} /> : <Text color="muted">{t('deletedUser')}</Text>}
      </View>
      <Text variant="caption" color="muted">
        {format.time(sentAt)}
      </Text>
    </View>
  );

  return (
    <View>
      {opensDay && (
        <View style={styles.day}>
          <Text variant="label" color="muted">
            {format.date(sentAt)}
          </Text>
          <View style={styles.dayRule} />
        </View>
      )}
      {author ? (
        <Touchable
          accessibilityHint={t('actionsHint')}
          onPress={() => onPress(message)}
          style={[styles.message, isOwn && styles.own]}
        >
          {head}
          <Text>{text}</Text>
        </Touchable>
      ) : (
        <View style={styles.message}>{head}</View>
      )}
    </View>
  );
}

const OWN_MARK = 3;

const useStyles = makeStyles((colors) => ({
  day: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: GUTTER,
    paddingTop: space.lg,
    paddingBottom: space.xs,
  },
  dayRule: { flex: 1, height: HAIRLINE, backgroundColor: colors.rule },
  message: { justifyContent: 'center', paddingHorizontal: GUTTER, paddingVertical: space.sm },
  own: { borderLeftWidth: OWN_MARK, borderColor: colors.ink, paddingLeft: GUTTER - OWN_MARK },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
}));
