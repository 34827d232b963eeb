import { Component } from 'react';
import { StoreContext } from '@/context/data';
import { telemetry } from '@/src/services/telemetry';
import { Recovery } from './Recovery';

export class ErrorBoundary extends Component {
  static contextType = StoreContext;

  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  componentDidCatch(error) {
    telemetry.reportCrash(this.context.getState().settings, error);
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <Recovery error={error} onRetry={() => this.setState({ error: null })} />;
  }
}
