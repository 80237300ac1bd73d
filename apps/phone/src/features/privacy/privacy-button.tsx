import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { PrivacyNotice } from './privacy-notice';
import { t } from './strings.ts';

/** Opens the notice before sign-in, when there is neither a stack of screens nor an account's query client. */
export function PrivacyButton() {
  const [open, setOpen] = useState(false);
  const [queryClient] = useState(() => new QueryClient());
  return (
    <QueryClientProvider client={queryClient}>
      <Button variant="plain" icon={Info} label={t('open')} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t('title')} onClose={() => setOpen(false)}>
        <PrivacyNotice />
      </Sheet>
    </QueryClientProvider>
  );
}
