import { Component, type ReactNode } from 'react';
import { ScreenFailure } from './ScreenFailure';

interface ScreenErrorBoundaryProps {
  variant?: 'inner' | 'tab';
  children: ReactNode;
}

interface ScreenErrorBoundaryState {
  hasFailed: boolean;
}

/** Confines a rendering error to one screen, so that the user can retry or navigate away. */
export class ScreenErrorBoundary extends Component<
  ScreenErrorBoundaryProps,
  ScreenErrorBoundaryState
> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): ScreenErrorBoundaryState {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    const { variant, children } = this.props;
    if (!this.state.hasFailed) return children;
    return <ScreenFailure variant={variant} onRetry={() => this.setState({ hasFailed: false })} />;
  }
}
