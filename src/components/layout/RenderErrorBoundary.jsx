import { Component } from 'react';
import { serializeError } from '../../domain/errors';
import { FatalErrorView } from './FatalErrorView';

export class RenderErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error: serializeError(error) };
  }

  render() {
    const { error } = this.state;
    return error ? (
      <FatalErrorView
        error={error}
        onRetry={() => this.setState({ error: null })}
      />
    ) : (
      this.props.children
    );
  }
}
