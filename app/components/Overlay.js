import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { colors } from '../constants/theme';

export const TapOutside = ({ onPress }) => (
  <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />
);

/** The scrim under a dialog or sheet. Back, Escape and a tap outside call `onClose`. */
export default function Overlay({ label, onClose, style, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, style]}>
        <TapOutside onPress={onClose} />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
});
