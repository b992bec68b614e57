import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../../constants/theme';
import IconButton from '../ui/IconButton';
import Notice from '../ui/Notice';
import Pinned from '../ui/Pinned';
import { dismissToast, expireLater, hostToasts, useToasts } from '../../stores/toasts';
import Touchable from '../ui/Touchable';
import useRoom from '../ui/useRoom';

const HEADER_HEIGHT = 64;

function Toast({ toast, shown, tappable }) {
  const { tone, icon, title, message } = toast;
  const onPress = tappable && toast.onPress;
  // News that another toast hides gets its turn.
  const ageing = shown || !toast.onPress;
  useEffect(() => (ageing ? expireLater(toast) : undefined), [toast, ageing]);
  if (!shown) return null;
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

/**
 * The app has one, and so has each Layer, which would hide or dim the app's: only the uppermost shows anything.
 * Over a layer a toast only informs, since what it opens would lie beneath the layer.
 */
export default function ToastHost({ overTitle }) {
  const id = useId();
  const { toasts: all, hosts } = useToasts();
  const insets = useSafeAreaInsets();
  const { low } = useRoom();
  useEffect(() => hostToasts(id), [id]);
  if (hosts.at(-1) !== id) return null;
  const bare = hosts.length === 1;
  // In a low window news would cover a dialog's title or a sheet's close button, so it waits.
  const toasts = low && overTitle ? all.filter(({ onPress }) => !onPress) : all;
  // Where a stack of them would bury the screen, one shows: the newest, unless another tells of a failure.
  const only = (low || !bare) && (toasts.findLast(({ tone }) => tone === 'danger') ?? toasts.at(-1));
  return (
    <Pinned style={[styles.host, { top: insets.top + (overTitle ? space.sm : HEADER_HEIGHT) }]}>
      {toasts.map((toast) => (
        <Toast key={toast.key} toast={toast} shown={!only || toast === only} tappable={bare} />
      ))}
    </Pinned>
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
