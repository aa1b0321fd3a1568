import {
  Component,
  type ErrorInfo,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '../design-system';
import type { Logger } from '../services/logger';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** The stores are mounted above this boundary, so a reset discards no edit. */
export class ErrorBoundary extends Component<
  PropsWithChildren<{ logger: Logger }>,
  ErrorBoundaryState
> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown, { componentStack }: ErrorInfo): void {
    this.props.logger.logError(
      'render',
      Object.assign(new Error(`A component threw${componentStack ?? ''}`), { cause: error }),
    );
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onReset={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashScreen({ onReset }: { onReset: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('app.crashed.action')} onPress={onReset} />}>
      <EmptyState
        icon="warning"
        title={t('app.crashed.title')}
        message={t('app.crashed.message')}
      />
    </Screen>
  );
}
