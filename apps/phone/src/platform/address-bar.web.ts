import type { addressBar as native } from './address-bar.ts';

export const addressBar: typeof native = {
  fragment: () => location.hash,
  dropFragment: () => history.replaceState(history.state, '', location.pathname + location.search),
  onFragment(listener) {
    // `popstate` comes before `hashchange`, and before the navigator can copy the fragment into its own history.
    window.addEventListener('popstate', listener);
    return () => window.removeEventListener('popstate', listener);
  },
  showHome: () => history.replaceState(null, '', `${process.env.EXPO_BASE_URL}/`),
};
