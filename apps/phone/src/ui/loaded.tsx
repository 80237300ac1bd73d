import type { ReactNode } from 'react';
import { errorText } from '../i18n/errors.ts';
import { common } from '../i18n/strings.ts';
import { useOnline } from '../platform/connectivity';
import { Banner, OfflineBanner } from './banner';
import { ErrorState, LoadingState } from './states';

interface Props<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Shows a query's data once there is any. A copy that could not be renewed stays, under a banner that says why. */
export function Loaded<Data>({ query: { data, error, refetch }, children }: Props<Data>) {
  const online = useOnline();
  const retry = () => void refetch();
  if (data === undefined) return error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />;
  return (
    <>
      {online && error ? (
        <Banner tone="warning" text={errorText(error)} action={{ label: common('retry'), onPress: retry }} />
      ) : (
        <OfflineBanner />
      )}
      {children(data)}
    </>
  );
}
