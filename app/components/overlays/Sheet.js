import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../constants/theme';
import Overlay, { TapOutside } from './Overlay';
import { SheetFooter, SheetTitle, sheetStyles } from './SheetParts';

/** A scrolling sheet with a pinned `footer`. The overlay's keyboard padding shrinks it, so any Field works inside. */
export default function Sheet({ visible = true, onClose, holdsInput, title, footer, children }) {
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      {/* A Modal is its own native window on Android, so gestures need a root of their own. */}
      <GestureHandlerRootView style={styles.room}>
        <View style={styles.room}>
          <TapOutside onClose={onClose} holdsInput={holdsInput} />
          <BottomSheet
            accessible={false}
            enablePanDownToClose={!holdsInput}
            onClose={onClose}
            topInset={insets.top + space.lg}
            backgroundStyle={sheetStyles.ground}
            handleIndicatorStyle={styles.handle}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <SheetTitle title={title} onClose={onClose} />
              <View style={[sheetStyles.body, !footer && { marginBottom: insets.bottom }]}>{children}</View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
        {footer ? <SheetFooter>{footer}</SheetFooter> : null}
      </GestureHandlerRootView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  handle: { backgroundColor: colors.controlBorder },
});
