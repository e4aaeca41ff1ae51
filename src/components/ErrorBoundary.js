import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { ServicesContext } from '../services/services.js';
import { GUTTER } from '../theme/metrics.js';
import { EmptyState } from './EmptyState.js';

/** Reports a render error and offers to remount `children`. The store and session are kept. */
export class ErrorBoundary extends Component {
  static contextType = ServicesContext;

  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.context.crashReporter.captureError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <View role="alert" style={styles.fallback}>
        <EmptyState
          icon="alert-circle-outline"
          title="This screen stopped working"
          message="If you had just confirmed an order or a transfer, check whether it went through before you send it again."
          action={{ label: 'Back to start', onPress: () => this.setState({ hasError: false }) }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  fallback: { flex: 1, justifyContent: 'center', padding: GUTTER },
});
