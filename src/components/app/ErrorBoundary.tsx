import { Component, type ReactNode } from 'react';

import { i18n } from '../../locales';
import { ErrorState, Screen } from '../ui';

type Props = { onError: (error: Error) => void; children: ReactNode };
type State = { hasError: boolean };

/** Reports an error thrown during rendering, and offers to mount the screens again. */
export default class ErrorBoundary extends Component<Props, State> {
  state = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ErrorState
          title={i18n.t('app.crash.title')}
          message={i18n.t('app.crash.message')}
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
