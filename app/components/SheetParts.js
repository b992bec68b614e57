import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, space } from '../constants/theme';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

export function SheetTitle({ title, onClose }) {
  return (
    <Row style={sheetStyles.titleRow}>
      <Text variant="section" style={sheetStyles.title}>
        {title}
      </Text>
      <IconButton icon="close" label="Close" onPress={onClose} />
    </Row>
  );
}

export function SheetFooter({ children }) {
  const { bottom } = useSafeAreaInsets();
  return <View style={[sheetStyles.footer, { paddingBottom: bottom + space.md }]}>{children}</View>;
}

export const sheetStyles = StyleSheet.create({
  ground: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.accent,
  },
  titleRow: { paddingLeft: space.gutter, paddingRight: space.sm, paddingVertical: space.sm },
  title: { flex: 1, minWidth: 0 },
  body: { paddingHorizontal: space.gutter, paddingBottom: space.gutter, gap: space.lg },
  footer: {
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    gap: space.sm,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    marginHorizontal: 1,
  },
});
