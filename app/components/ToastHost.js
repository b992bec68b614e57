import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../constants/theme';
import IconButton from './IconButton';
import Notice from './Notice';
import { dismissToast, expireLater, useToasts } from './toasts';
import Touchable from './Touchable';

const HEADER_HEIGHT = 64;

function Toast({ toast }) {
  const { tone, icon, title, message, onPress } = toast;
  useEffect(() => expireLater(toast), [toast]);
  const notice = (
    <Notice {...{ tone, icon, title, message }} style={[styles.raised, onPress && styles.closable]} />
  );
  // One that only informs lets taps through to the screen beneath it.
  if (!onPress) return <View style={[styles.toast, styles.untouchable]}>{notice}</View>;
  return (
    <View style={styles.toast}>
      <Touchable
        aria-label={toast.key}
        onPress={() => {
          dismissToast(toast);
          onPress();
        }}
      >
        {notice}
      </Touchable>
      <IconButton
        icon="close"
        label="Hide notification"
        color={colors.secondary}
        onPress={() => dismissToast(toast)}
        style={styles.close}
      />
    </View>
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
  closable: { paddingRight: space.xxl },
  close: { position: 'absolute', top: 0, right: 0 },
});
