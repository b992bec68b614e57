import { StyleSheet } from 'react-native';
import Pinned from '../../../components/ui/Pinned';
import Row from '../../../components/ui/Row';
import { colors, space } from '../../../constants/theme';

export default function BottomBar({ children }) {
  return (
    <Pinned as={Row} wrap style={styles.bar}>
      {children}
    </Pinned>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  // Beside the main button the other keeps its own width; wrapped by large text, it fills its line.
  main: { flexGrow: 100 },
  other: { flexGrow: 1 },
});

export const mainButton = styles.main;
export const otherButton = styles.other;
