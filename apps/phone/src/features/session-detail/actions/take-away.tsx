import { downloadSessionFile, downloadSessionGpx } from '@pumpfoil/core/api/sessions';
import { useMutation } from '@tanstack/react-query';
import FileDown from 'lucide-react-native/icons/file-down';
import Image from 'lucide-react-native/icons/image';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { download } from '../../../api/download';
import { errorText } from '../../../i18n/errors.ts';
import { common } from '../../../i18n/strings.ts';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { useToast } from '../../../ui/toast';
import { useAccount } from '../../auth/account';
import type { OpenedSession } from '../../sessions/listed-session.ts';
import { PictureSheet } from '../picture/picture-sheet';
import type { Ride } from '../ride/ride.ts';
import { t } from '../strings.ts';
import { fileNameOf } from './file-name.ts';

const EXPORTS = {
  gpx: { endpoint: downloadSessionGpx, extension: 'gpx', icon: Route },
  original: { endpoint: downloadSessionFile, extension: 'pfs', icon: FileDown },
};

/** The ways in which a session leaves the app. The files come from the server; the picture is drawn here. */
export function TakeAway({ session, ride }: { session: OpenedSession; ride: Ride | undefined }) {
  const [picturing, setPicturing] = useState(false);
  const pictured = ride && ride.runs.length > 0 ? ride : undefined;
  if (session.onPhone && !pictured) return null;

  return (
    <Section title={t('takeAway')}>
      {pictured && (
        <Row icon={Image} title={t('picture')} subtitle={t('pictureHint')} onPress={() => setPicturing(true)} />
      )}
      {pictured && picturing && <PictureSheet session={session} ride={pictured} onClose={() => setPicturing(false)} />}
      {!session.onPhone && <ExportRow session={session} kind="gpx" />}
      {!session.onPhone && <ExportRow session={session} kind="original" />}
    </Section>
  );
}

function ExportRow({ session, kind }: { session: OpenedSession; kind: keyof typeof EXPORTS }) {
  const { api } = useAccount();
  const toast = useToast();
  const { endpoint, extension, icon } = EXPORTS[kind];
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      download(api, {
        endpoint,
        request: api.prepare(endpoint, { params: { id: session.id } }),
        fileName: fileNameOf(session, extension),
      }),
    onError: (error) => toast({ text: errorText(error) }),
  });

  return (
    <Row
      icon={icon}
      title={t(kind)}
      subtitle={t(`${kind}Hint`)}
      disabled={isPending}
      trailing={isPending ? <ActivityIndicator aria-label={common('loading')} /> : undefined}
      onPress={mutate}
    />
  );
}
