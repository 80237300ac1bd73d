import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { errorText } from '../../i18n/errors.ts';
import { useOnline } from '../../platform/connectivity';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { useAccount, useFormat } from '../auth/account';
import { longestFiles } from '../sessions/listed-session.ts';
import { syncOf } from './account-sync';
import { isPending, type QueuedFile } from './queued-file.ts';
import { t } from './strings.ts';
import { useQueueState } from './use-queue';

/** Home's lines on what has not reached the server yet, and why. */
export function SyncStatus() {
  const { watchDrain } = syncOf(useAccount());
  const stranded = useSyncExternalStore(watchDrain.subscribe, watchDrain.getStranded);
  const files = [...longestFiles(useQueueState().files).values()];
  const pending = files.filter(isPending);
  const failed = files.filter((file) => file.status === 'failed');
  return (
    <View>
      {(pending.length > 0 || failed.length === 0) && <PendingRow files={pending} />}
      {failed.length > 0 && (
        <Row
          leading={<Icon icon={CircleAlert} color="danger" />}
          title={t('failed', { count: failed.length })}
          subtitle={errorText(failed[0].failure)}
          trailing={<RetryButton files={failed} />}
        />
      )}
      {stranded > 0 && <Banner tone="danger" text={t('stranded', { count: stranded })} />}
    </View>
  );
}

function PendingRow({ files }: { files: QueuedFile[] }) {
  const online = useOnline();
  const format = useFormat();
  const title = files.length === 0 ? t('nonePending') : t('pending', { count: files.length });

  if (!online) {
    const subtitle = t(files.length === 0 ? 'offline' : 'offlinePending');
    return <Row leading={<Icon icon={CloudOff} color="warning" />} title={title} subtitle={subtitle} />;
  }
  if (files.length === 0) return <Row icon={CloudCheck} title={title} />;
  if (files.some((file) => file.status === 'uploading' || !file.failure)) {
    return <Row icon={CloudUpload} title={title} subtitle={t('uploading')} />;
  }
  const next = files.reduce((first, file) => (file.nextTryAt < first.nextTryAt ? file : first));
  return (
    <Row
      leading={<Icon icon={CloudUpload} color="warning" />}
      title={title}
      subtitle={t('nextTry', { time: format.time(new Date(next.nextTryAt).toISOString()) })}
      trailing={<RetryButton files={files} />}
    />
  );
}

function RetryButton({ files }: { files: QueuedFile[] }) {
  const { queue } = syncOf(useAccount());
  return <Button label={t('retry')} onPress={() => queue.retry(files.map((file) => file.facts.id))} />;
}
