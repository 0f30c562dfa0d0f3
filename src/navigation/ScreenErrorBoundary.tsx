import { Component, type ReactNode } from 'react';
import { Translation } from 'react-i18next';
import { ErrorState } from '../components/ui';

interface ScreenErrorBoundaryState {
  error: Error | null;
}

/** Confines a rendering failure to one screen, whose header and back button keep working. */
export class ScreenErrorBoundary extends Component<
  { children: ReactNode },
  ScreenErrorBoundaryState
> {
  state: ScreenErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ScreenErrorBoundaryState {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (!error) {
      return this.props.children;
    }
    return (
      <Translation>
        {t => (
          <ErrorState
            title={t('common.screenFailed')}
            error={error}
            onRetry={() => this.setState({ error: null })}
          />
        )}
      </Translation>
    );
  }
}
