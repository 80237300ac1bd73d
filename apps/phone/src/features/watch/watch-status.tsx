import Watch from 'lucide-react-native/icons/watch';
import type { WatchStatus as Status } from '../../../modules/watch-link/watch-link.ts';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { t } from './strings.ts';
import { useWatchStatus } from './use-watch-status';

function obstacleOf({ paired, installed, reachable }: Status) {
  if (!paired) return 'notPaired';
  if (!installed) return 'notInstalled';
  return reachable ? null : 'notConnected';
}

/** Home's line on the watch: connected, or what is missing. */
export function WatchStatus() {
  const obstacle = obstacleOf(useWatchStatus());
  if (!obstacle) return <Row leading={<Icon icon={Watch} color="good" />} title={t('connected')} />;
  return <Row icon={Watch} title={t(obstacle)} subtitle={t(`${obstacle}Hint`)} />;
}
