import { Component } from 'react';
import { FailureScreen } from './FailureScreen';

/** Catches a render error. The stores live above it, so a retry loses nothing. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <FailureScreen
        title="Something went wrong"
        message="Quillback couldn’t show this screen. Your pages, notes and documents are safe."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
