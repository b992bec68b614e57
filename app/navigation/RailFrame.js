import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import useIsWide from '../components/ui/useIsWide';
import { colors, sizes } from '../constants/theme';
import Menu from './Menu';
import { goTo } from '../services/navigation.service';

/** Around the whole stack, so that on a wide screen the menu stays beside pushed screens too. */
export default function RailFrame({ home, children }) {
  const wide = useIsWide();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.frame}>
      <View style={styles.stack}>{children}</View>
      {wide && (
        <View style={[styles.rail, { width: sizes.rail * fontScale }]}>
          <Menu rail current={getFocusedRouteNameFromRoute(home) ?? 'Tabs'} onChoose={goTo} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  stack: { flex: 1 },
  rail: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
