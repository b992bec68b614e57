import { useRoute } from '@react-navigation/native';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../../constants/theme';
import { goBack, isDrawerRoute, isTabRoute } from '../../services/navigation.service';
import BackHeader from './BackHeader';
import ConnectionStrip from './ConnectionStrip';
import HomeHeader from './HomeHeader';
import Pinned from '../ui/Pinned';
import SharingIndicator from '../tracking/SharingIndicator';
import useIsWide from '../ui/useIsWide';

/**
 * The frame of every signed-in screen. Tabs get the `homeHeader`, the rest a back header with `title`; `actions` sit at its right.
 * It scrolls inside the gutter unless `scroll` is false (lists, maps), and `fullWidth` lifts the width limit.
 */
export default function Screen({
  title,
  actions,
  homeHeader = <HomeHeader actions={actions} />,
  onBack = goBack,
  footer,
  scroll = true,
  fullWidth,
  scrollProps,
  children,
}) {
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const { name } = useRoute();
  const home = isTabRoute(name);
  const column = [styles.column, !fullWidth && styles.limited];
  const edges = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, edges]}>
      <Pinned style={column}>
        {home ? (
          homeHeader
        ) : (
          <>
            <BackHeader
              title={title}
              actions={actions}
              onBack={wide && isDrawerRoute(name) ? null : onBack}
            />
            <ConnectionStrip onlyWhenLost />
          </>
        )}
        <SharingIndicator />
      </Pinned>
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.content]}
          {...scrollProps}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.fill]}>{children}</View>
      )}
      {footer ? (
        <View style={styles.footerRule}>
          <Pinned style={[column, styles.footer]}>{footer}</Pinned>
        </View>
      ) : null}
      {!home && <View style={{ height: insets.bottom }} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', alignSelf: 'center' },
  limited: { maxWidth: sizes.content },
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: space.gutter, paddingTop: space.md, gap: space.gutter },
  footerRule: { borderTopWidth: 1, borderTopColor: colors.border },
  footer: { paddingHorizontal: space.gutter, paddingVertical: space.md, gap: space.sm },
});
