import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from '../../constants/theme';
import EmptyState from './EmptyState';

export function Loading() {
  return <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} style={styles.loading} />;
}

/** Shows `children` (nodes, or a function of the data) once the query has data, even stale data. */
export default function QueryState({ query, children }) {
  if (query.data !== undefined) return typeof children === 'function' ? children(query.data) : children;
  const action = { title: 'Try again', icon: 'refresh', onPress: () => query.refetch() };
  if (query.isPaused || query.failureReason?.transient || query.error?.transient) {
    const hint = 'Nothing is saved here yet. This loads when the server can be reached.';
    return <EmptyState icon="cloud-offline-outline" title="No connection" hint={hint} action={action} />;
  }
  if (!query.error) return <Loading />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Could not load this"
      hint={query.error.message}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, padding: space.xxl },
});
