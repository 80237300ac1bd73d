import FileUp from 'lucide-react-native/icons/file-up';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { useImport } from './import-provider';
import { t } from './strings.ts';

/** `compact` is the icon alone, for a header. */
export function ImportButton({ compact = false }: { compact?: boolean }) {
  const { busy, start } = useImport();
  const props = { icon: FileUp, label: t('importFile'), onPress: () => start('files') };
  return compact ? (
    <IconButton {...props} disabled={busy === 'files'} />
  ) : (
    <Button {...props} busy={busy === 'files'} />
  );
}
