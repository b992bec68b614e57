import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

// Not a Modal: iOS presents one of those at a time, and one closed together with a Modal inside it stays up, frozen.
export default function Layer({ onRequestClose, ...view }) {
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  return (
    <FullWindowOverlay>
      <View
        collapsable={false}
        style={StyleSheet.absoluteFill}
        onAccessibilityEscape={onRequestClose}
        // Touches would otherwise go on to whatever rendered the layer.
        onStartShouldSetResponder={() => true}
        {...view}
      />
    </FullWindowOverlay>
  );
}
