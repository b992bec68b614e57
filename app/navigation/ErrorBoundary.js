import { Component } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import EmptyState from '../components/ui/EmptyState';
import { colors } from '../constants/theme';
import { currentAccount } from '../stores/session';
import { prepareStartFor } from './links';

/** Stands in for screens that could not be drawn. The queue and the drafts live outside React, and carry on. */
export default class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  restart = () => {
    const account = currentAccount();
    // Cached data may be the cause, but with no signal it is all that a driver has.
    if (account?.socket.status().state === 'online') account.queryClient.resetQueries();
    prepareStartFor(account);
    this.setState({ failed: false });
  };

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <ScrollView role="alert" style={styles.page} contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          hint="Your unsent work is safe on this device."
          action={{ title: 'Restart', icon: 'refresh', variant: 'primary', onPress: this.restart }}
        />
      </ScrollView>
    );
  }
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1 },
});
