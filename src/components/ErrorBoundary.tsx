import { Component, type ReactNode } from 'react';
import { Button } from './Button';
import { StandaloneScreen } from './screen/StandaloneScreen';
import { StatusMessage } from './StatusMessage';

interface Props {
  onError(): void;
  children: ReactNode;
}

interface State {
  hasError: boolean;
}

/** The store lives above this boundary, so a render error loses no record. */
export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  componentDidCatch(): void {
    this.props.onError();
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <StandaloneScreen>
        <StatusMessage
          subject="error"
          title="Something went wrong"
          message="That screen could not be shown. Everything you have saved is safe."
        >
          <Button
            label="Start again"
            onPress={() => this.setState({ hasError: false })}
          />
        </StatusMessage>
      </StandaloneScreen>
    );
  }
}
