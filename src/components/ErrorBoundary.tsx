import { Component, type ReactNode } from 'react';

import { t } from '@/infrastructure/localization/translate';

import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Keeps a screen that fails to render from taking the app down. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <FailureScreen
        title={t('common.error.screenTitle')}
        message={t('common.error.screenMessage')}
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
