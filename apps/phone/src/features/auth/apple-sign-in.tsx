import { useState } from 'react';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { AppleButton } from './apple';
import { signInFailureText } from './failure-text.ts';
import { signInThroughApple } from './sign-in';
import { t } from './strings.ts';

export function AppleSignIn() {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<unknown>();

  function signIn() {
    setBusy(true);
    setFailure(undefined);
    signInThroughApple()
      .catch(setFailure)
      .finally(() => setBusy(false));
  }

  return (
    <>
      {failure ? <Banner tone="danger" text={signInFailureText(failure)} /> : null}
      {busy ? <Button busy label={t('signingIn')} onPress={signIn} /> : <AppleButton onPress={signIn} />}
    </>
  );
}
