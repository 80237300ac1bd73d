import { useEffect, useState } from 'react';
import { errorText } from '../../i18n/errors.ts';
import { addressBar } from '../../platform/address-bar';
import { useToast } from '../../ui/toast';
import { auth } from './auth';
import { linkCodeIn } from './link-code.ts';
import { signInThroughLink } from './sign-in';
import { t } from './strings.ts';

/** Signs in with the link that the page was opened with, or is given later, and takes its code out of the address. */
export function useOpenedLink(): { signingIn: boolean; failure: unknown } {
  const toast = useToast();
  const [state, setState] = useState<{ signingIn: boolean; failure?: unknown }>(() => ({
    signingIn: linkCodeIn(addressBar.fragment()) !== undefined,
  }));

  useEffect(() => {
    async function redeem() {
      const code = linkCodeIn(addressBar.fragment());
      if (!code) return;
      addressBar.dropFragment();
      setState({ signingIn: true });
      const previous = auth.current();
      try {
        await signInThroughLink(code);
        const rider = auth.current()?.rider();
        // A link must never change whose account this is without saying so.
        if (previous && rider && rider.id !== previous.id)
          toast({ text: t('nowSignedInAs', { name: rider.displayName }) });
        setState({ signingIn: false });
      } catch (failure) {
        if (previous) toast({ text: errorText(failure) });
        setState({ signingIn: false, failure: previous ? undefined : failure });
      }
    }
    redeem();
    return addressBar.onFragment(redeem);
  }, [toast]);

  return { signingIn: state.signingIn, failure: state.failure };
}
