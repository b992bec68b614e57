import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../../../constants/theme';

/** Unless stacked, the board's rows keep every line to one line, so that no update changes a row's height. */
export const rowStyles = StyleSheet.create({
  row: {
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.panel, borderColor: colors.text },
  fills: { flex: 1, minWidth: 0 },
  wholeLine: { width: '100%' },
});
