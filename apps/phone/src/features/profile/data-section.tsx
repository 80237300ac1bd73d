import { exportFileName, exportMe } from '@pumpfoil/core/api/account';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import FileDown from 'lucide-react-native/icons/file-down';
import Lock from 'lucide-react-native/icons/lock';
import { ActivityIndicator } from 'react-native';
import { download } from '../../api/download';
import { common } from '../../i18n/strings.ts';
import { FormFailure } from '../../ui/form';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { useAccount } from '../auth/account';
import { t as privacy } from '../privacy/strings.ts';
import { usePendingUploads } from '../sync/use-queue';
import { t } from './strings.ts';

export function DataSection() {
  const navigation = useNavigation();
  const { api } = useAccount();
  const pending = usePendingUploads();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () =>
      download(api, { endpoint: exportMe, request: api.prepare(exportMe), fileName: exportFileName(new Date()) }),
  });

  return (
    <Section title={t('yourData')}>
      <Row
        icon={Lock}
        title={privacy('title')}
        subtitle={t('privacyHint')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <Row
        icon={FileDown}
        title={t('export')}
        subtitle={pending > 0 ? t('exportWithout', { count: pending }) : t('exportHint')}
        disabled={isPending}
        trailing={isPending ? <ActivityIndicator aria-label={common('loading')} /> : undefined}
        onPress={mutate}
      />
      <FormFailure form={{ failure: error }} />
    </Section>
  );
}
