import { createContext, useContext, useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, Pressable, StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import Layer from './Layer';
import { Unpinned } from '../ui/Pinned';
import useOwnTaps from '../ui/useOwnTaps';
import ToastHost from './ToastHost';

const CoverBeneath = createContext(() => {});

/** Over something that `holdsInput`, a tap outside only puts the keyboard away. */
export function TapOutside({ onClose, holdsInput }) {
  const taps = useOwnTaps(holdsInput ? Keyboard.dismiss : onClose);
  return <Pressable accessible={false} tabIndex={-1} {...taps} style={StyleSheet.absoluteFill} />;
}

/** The scrim under a dialog or sheet. Back, Escape and a tap outside call `onClose`. */
export default function Overlay({ label, onClose, holdsInput, style, children }) {
  const [covered, setCovered] = useState(false);
  const coverBeneath = useContext(CoverBeneath);
  useEffect(() => {
    coverBeneath(true);
    return () => coverBeneath(false);
  }, [coverBeneath]);
  return (
    <Layer
      aria-label={label}
      // A phone hides a covered modal from screen readers by itself; a browser does not.
      aria-hidden={covered && Platform.OS === 'web'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, style]}>
        <TapOutside onClose={onClose} holdsInput={holdsInput} />
        <CoverBeneath value={setCovered}>
          <Unpinned>{children}</Unpinned>
        </CoverBeneath>
      </KeyboardAvoidingView>
      <ToastHost overTitle />
    </Layer>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
});
