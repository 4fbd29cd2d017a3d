import { Component } from 'react';

/** Shows `renderFallback(resetError)` in place of children that threw while rendering. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  resetError = () => this.setState({ hasError: false });

  render() {
    return this.state.hasError ? this.props.renderFallback(this.resetError) : this.props.children;
  }
}
