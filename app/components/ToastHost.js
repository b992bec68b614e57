import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '../constants/theme';
import Notice from './Notice';
import { dismissToast, expireLater, useToasts } from './toasts';
import Touchable from './Touchable';

function Toast({ toast }) {
  const { tone, icon, title, message, onPress } = toast;
  useEffect(() => expireLater(toast), [toast]);
  const notice = <Notice {...{ tone, icon, title, message }} style={styles.raised} />;
  // One that only informs lets taps through to the screen beneath it.
  if (!onPress) return <View style={[styles.toast, styles.untouchable]}>{notice}</View>;
  return (
    <Touchable
      aria-label={toast.key}
      style={styles.toast}
      onPress={() => {
        dismissToast(toast);
        onPress();
      }}
    >
      {notice}
    </Touchable>
  );
}

export default function ToastHost() {
  const { toasts } = useToasts();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.host, { top: top + HEADER_HEIGHT }]}>
      {toasts.map((toast) => (
        <Toast key={toast.key} toast={toast} />
      ))}
    </View>
  );
}

const HEADER_HEIGHT = 64;

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  toast: { width: '100%', maxWidth: sizes.form },
  untouchable: { pointerEvents: 'none' },
  raised: { boxShadow: '0 8px 24px rgba(0, 0, 0, 0.7)' },
});
