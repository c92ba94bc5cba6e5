import { Component, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  fallback: ReactNode;
  /** `children` are rendered again when this changes. */
  resetKey?: unknown;
  children: ReactNode;
}

/** Renders `fallback` in place of `children` that threw while rendering. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidUpdate({ resetKey }: ErrorBoundaryProps) {
    if (this.state.hasFailed && resetKey !== this.props.resetKey) this.setState({ hasFailed: false });
  }

  render() {
    return this.state.hasFailed ? this.props.fallback : this.props.children;
  }
}
