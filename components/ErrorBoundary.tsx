import { Component, type PropsWithChildren } from 'react';
import DeadEnd from './DeadEnd';

export default class ErrorBoundary extends Component<PropsWithChildren> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    return this.state.hasFailed ? (
      <DeadEnd
        title="Something went wrong"
        message="Your plans are safe, and any alerts are still set."
        wayOn={{
          label: 'Carry on',
          onPress: () => this.setState({ hasFailed: false }),
        }}
      />
    ) : (
      this.props.children
    );
  }
}
