import { Component, type ReactNode } from 'react';
import { ErrorState } from './states';

interface Props {
  children: ReactNode;
  /** Shown in place of the usual message and its "Try again". */
  fallback?: ReactNode;
}

/** Keeps a fault in one part of the app from blanking the rest. */
export class ErrorBoundary extends Component<Props, { fault?: { error: unknown } }> {
  override state: { fault?: { error: unknown } } = {};

  static getDerivedStateFromError(error: unknown) {
    return { fault: { error } };
  }

  override render() {
    const { fault } = this.state;
    if (!fault) return this.props.children;
    if (this.props.fallback !== undefined) return this.props.fallback;
    return <ErrorState error={fault.error} onRetry={() => this.setState({ fault: undefined })} />;
  }
}
