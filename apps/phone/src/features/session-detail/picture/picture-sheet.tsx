import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useEffect } from 'react';
import { Image, View } from 'react-native';
import { errorText } from '../../../i18n/errors.ts';
import { shareFile } from '../../../platform/share-file';
import { loadDrawings } from '../../../skia/load-drawings';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Sheet } from '../../../ui/sheet';
import { ErrorState, LoadingState } from '../../../ui/states';
import { HAIRLINE, makeStyles, useTheme } from '../../../ui/theme';
import { useFormat } from '../../auth/account';
import { fileNameOf } from '../actions/file-name.ts';
import { RAMPS } from '../ride/color-scale.ts';
import type { Ride } from '../ride/ride.ts';
import { t } from '../strings.ts';
import { PICTURE_HEIGHT, PICTURE_WIDTH, type PicturedSession, pictureContentOf } from './picture-content.ts';

interface PictureSheetProps {
  session: PicturedSession;
  ride: Ride;
  onClose: () => void;
}

/** Shows the picture before it goes anywhere. */
export function PictureSheet({ session, ride, onClose }: PictureSheetProps) {
  const styles = useStyles();
  const format = useFormat();
  const { colors, dark } = useTheme();

  const {
    mutate: draw,
    data: picture,
    error,
  } = useMutation({
    async mutationFn() {
      const { drawPicture } = await loadDrawings();
      const ramp = RAMPS[dark ? 'dark' : 'light'].speedMs;
      return drawPicture(pictureContentOf(session, ride, format), { colors, ramp });
    },
  });
  useEffect(() => draw(), [draw]);

  const sharing = useMutation({ mutationFn: shareFile });
  const share = () => {
    if (picture) sharing.mutate({ name: fileNameOf(session, 'png'), mimeType: 'image/png', content: picture.bytes });
  };

  return (
    <Sheet
      visible
      title={t('picture')}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          icon={Share}
          label={t('pictureShare')}
          disabled={!picture}
          busy={sharing.isPending}
          onPress={share}
        />
      }
    >
      <View style={styles.frame}>
        {picture && (
          <Image accessible aria-label={t('pictureLabel')} source={{ uri: picture.uri }} style={styles.picture} />
        )}
        {!picture && (error ? <ErrorState error={error} onRetry={() => draw()} /> : <LoadingState />)}
      </View>
      {sharing.error && <Banner tone="danger" text={errorText(sharing.error)} />}
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    aspectRatio: PICTURE_WIDTH / PICTURE_HEIGHT,
    borderWidth: HAIRLINE,
    borderColor: colors.rule,
  },
  picture: { flex: 1 },
}));
