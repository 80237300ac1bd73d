import Shield from 'lucide-react-native/icons/shield';
import { useState } from 'react';
import { IconButton } from '../../ui/icon-button';
import { Sheet } from '../../ui/sheet';
import { useConfig } from '../config/use-config';
import { LinkRows } from './moderation-links';
import { t } from './strings.ts';

/** For Community's header. */
export function CommunityMenu() {
  const [open, setOpen] = useState(false);
  if (!useConfig().community_enabled) return null;
  return (
    <>
      <IconButton icon={Shield} label={t('menu')} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t('community')} onClose={() => setOpen(false)}>
        <LinkRows onLeave={() => setOpen(false)} />
      </Sheet>
    </>
  );
}
