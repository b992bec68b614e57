import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../constants/theme';
import Layer from '../overlays/Layer';
import Pinned from '../ui/Pinned';
import ToastHost from '../overlays/ToastHost';

/** Covers everything, dialogs included. Back and Escape call `onClose`. */
export default function FullScreenModal({ label, onClose, children }) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const edges = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return (
    <Layer aria-label={label} onRequestClose={onClose}>
      <GestureHandlerRootView style={[styles.page, edges]}>
        <Pinned as={KeyboardAvoidingView} behavior="padding" style={styles.page}>
          {children}
        </Pinned>
      </GestureHandlerRootView>
      <ToastHost />
    </Layer>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
});
