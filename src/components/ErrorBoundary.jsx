import { Component } from 'react';
import CrashScreen from '../screens/CrashScreen';
import { getErrorCode } from '../utils/AppError';

export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.logger.logWarning('render_failed', {
      errorCode: getErrorCode(error),
    });
  }

  render() {
    if (this.state.hasError) {
      return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
