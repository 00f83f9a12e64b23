import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

function RenderFailure({ onRetry }) {
  const { t } = useTranslation('common');
  return (
    <Screen hasHeader={false}>
      <ErrorState
        title={t('renderFailed')}
        error={{ code: 'render_failed' }}
        onRetry={onRetry}
      />
    </Screen>
  );
}

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return (
        <RenderFailure onRetry={() => this.setState({ hasError: false })} />
      );
    }
    return this.props.children;
  }
}
