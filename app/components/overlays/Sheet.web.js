import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import Overlay from './Overlay';
import { SheetFooter, SheetTitle, sheetStyles } from './SheetParts';
import useIsWide from '../ui/useIsWide';

export default function Sheet({ visible = true, onClose, holdsInput, title, footer, children }) {
  const wide = useIsWide();
  if (!visible) return null;
  return (
    <Overlay
      holdsInput={holdsInput}
      label={title}
      onClose={onClose}
      style={{ justifyContent: wide ? 'center' : 'flex-end' }}
    >
      <View style={[sheetStyles.ground, styles.panel, wide && styles.floating]}>
        <SheetTitle title={title} onClose={onClose} />
        <ScrollView contentContainerStyle={sheetStyles.body}>{children}</ScrollView>
        {footer ? <SheetFooter>{footer}</SheetFooter> : null}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { alignSelf: 'center', width: '100%', maxWidth: 520, maxHeight: '92%', overflow: 'hidden' },
  floating: { borderRadius: radii.dialog, borderBottomWidth: 1, borderColor: colors.border },
});
