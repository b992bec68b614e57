import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { Platform, RefreshControl, StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import Button from './Button';
import { showToast } from '../../stores/toasts';
import WhileShown from './WhileShown';

const inBrowser = Platform.OS === 'web';
const idOf = (item) => item.id;
const Gap = () => <View style={styles.gap} />;
const SnugGap = () => <View style={styles.snugGap} />;

export const REFRESH_HINT = inBrowser ? 'Press Refresh to check again.' : 'Pull down to refresh.';

/**
 * A FlashList with the gutter and gaps. `onRefresh` returns a promise, such as a query's `refetch`.
 * `flush` drops the space above, and `snug` narrows the gaps.
 */
export default function List({ onRefresh, flush, snug, header, footer, empty, ...list }) {
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    const result = await onRefresh();
    setRefreshing(false);
    if (result?.error) showToast(result.error.message, { tone: 'danger' });
  }

  const pull = onRefresh && !inBrowser && (
    <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={colors.accent} />
  );
  return (
    <WhileShown>
      <FlashList
        keyExtractor={idOf}
        ItemSeparatorComponent={snug ? SnugGap : Gap}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={empty}
        ListFooterComponent={
          <View style={styles.footer}>
            {footer}
            {onRefresh && inBrowser && (
              <Button
                variant="link"
                compact
                icon="refresh"
                title="Refresh"
                loading={refreshing}
                onPress={refresh}
              />
            )}
          </View>
        }
        refreshControl={pull || undefined}
        // Left on, a row that arrives at the top would be pushed out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={flush ? styles.flush : styles.content}
        {...list}
      />
    </WhileShown>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingVertical: space.md },
  flush: { paddingHorizontal: space.gutter, paddingBottom: space.md },
  gap: { height: space.md },
  snugGap: { height: space.sm },
  header: { gap: space.md, paddingBottom: space.md },
  footer: { gap: space.md, paddingTop: space.sm },
});
