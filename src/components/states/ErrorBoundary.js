import { Component } from 'react';
import CrashState from './CrashState';

class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <CrashState onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

export default ErrorBoundary;
