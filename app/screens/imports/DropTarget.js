import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/ui/EmptyState';
import { colors, radii } from '../../constants/theme';
import { watchDrops } from '../../device/files/drops';
import { openLayers } from '../../stores/layers';
import { showToast } from '../../stores/toasts';
import { dayWords } from './importWords';
import useStartImport from './useStartImport';

/**
 * Put after a Screen, it imports a file that is dropped anywhere on it, or cells that are pasted there. Unless
 * `anyText`, only text with columns counts, so that a stray paste sends nothing. While `busy` it takes nothing.
 */
export default function DropTarget({ anyText, busy }) {
  const { day, start } = useStartImport();
  const focused = useIsFocused();
  const [hovering, onHover] = useState(false);

  const take = useEffectEvent((source) => {
    if (busy || openLayers.getState().closers.length > 0)
      showToast('Finish or close what is open, then try again.');
    else start(source);
  });
  useEffect(() => {
    if (!focused) return undefined;
    return watchDrops({
      onHover,
      onFiles: (files) =>
        files.length === 1 ? take({ file: files[0] }) : showToast('Import one file at a time.'),
      onText: (text) => (anyText ? text.trim() : text.trim().includes('\t')) && take({ text }),
    });
  }, [focused, anyText]);

  if (!hovering || !focused) return null;
  return (
    <View style={styles.cover}>
      <EmptyState
        icon="cloud-upload-outline"
        title="Drop to import orders"
        hint={`You see them before anything changes. Those with no date are for ${dayWords(day)}.`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    backgroundColor: colors.page,
    opacity: 0.94,
    borderRadius: radii.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
});
