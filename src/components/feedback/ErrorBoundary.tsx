import {Component, type PropsWithChildren} from 'react';
import {ErrorScreen} from './ErrorScreen';

type State = {hasError: boolean};

export class ErrorBoundary extends Component<PropsWithChildren, State> {
  state: State = {hasError: false};

  static getDerivedStateFromError(): State {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ErrorScreen
        kind="crash"
        onRetry={() => this.setState({hasError: false})}
      />
    );
  }
}
