import type { Content } from '@pumpfoil/core/api/moderation';
import type { PublicRider } from '@pumpfoil/core/api/sharing';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { IconButton } from '../../ui/icon-button';
import { Sheet } from '../../ui/sheet';
import { ModerationRows } from './moderation-rows';
import { t } from './strings.ts';

interface Props {
  content: Content;
  author?: PublicRider;
  onBlocked?(): void;
}

/** For the header of a screen that shows another rider's content. */
export function ModerationButton({ content, author, onBlocked }: Props) {
  const [open, setOpen] = useState(false);
  const title = t(author ? 'reportOrBlock' : `report_${content.kind}`);

  function finish(what: 'reported' | 'blocked') {
    setOpen(false);
    if (what === 'blocked') onBlocked?.();
  }

  return (
    <>
      <IconButton icon={Flag} label={title} onPress={() => setOpen(true)} />
      {open && (
        <Sheet visible title={title} onClose={() => setOpen(false)}>
          <ModerationRows content={content} author={author} onDone={finish} />
        </Sheet>
      )}
    </>
  );
}
