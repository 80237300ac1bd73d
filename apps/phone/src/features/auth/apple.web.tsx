import type * as native from './apple.tsx';

// Apple's sign-in for the web needs a registered domain, which a self-hosted server need not have.
export const APPLE_SIGN_IN_WORKS_HERE = false;
export const requestAppleCredential: typeof native.requestAppleCredential = async () => null;
export const AppleButton = () => null;
