import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, space } from '../../constants/theme';
import IconButton from '../ui/IconButton';
import Pinned from '../ui/Pinned';
import Row from '../ui/Row';
import Text from '../ui/Text';

export function SheetTitle({ title, onClose }) {
  return (
    <Pinned as={Row} style={sheetStyles.titleRow}>
      <Text variant="section" style={sheetStyles.title}>
        {title}
      </Text>
      <IconButton icon="close" label="Close" onPress={onClose} />
    </Pinned>
  );
}

export function SheetFooter({ children }) {
  const { bottom } = useSafeAreaInsets();
  return <Pinned style={[sheetStyles.footer, { paddingBottom: bottom + space.md }]}>{children}</Pinned>;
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
