import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '../design-system';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** The stores live above this boundary, so a reset loses no edit. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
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
