import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useLocalizer } from '@/hooks/useLocalizer';

import { RecoveryLayout } from './RecoveryLayout';

interface ErrorBoundaryProps extends PropsWithChildren {
  onGoBack?(): void;
}

function RenderErrorScreen({
  onRetry,
  onGoBack,
}: ErrorBoundaryProps & { onRetry(): void }): ReactElement {
  const { t } = useLocalizer();
  return (
    <RecoveryLayout>
      <EmptyState
        expression="worried"
        badgeIcon="construct"
        title={t('recovery.renderError.title')}
        message={t('recovery.renderError.message')}
      >
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
        {onGoBack && <Button variant="secondary" label={t('common.back')} onPress={onGoBack} />}
      </EmptyState>
    </RecoveryLayout>
  );
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <RenderErrorScreen
        onRetry={() => this.setState({ hasError: false })}
        onGoBack={this.props.onGoBack}
      />
    );
  }
}
