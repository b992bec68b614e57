import { StyleSheet } from 'react-native';
import { colors, space } from '../../constants/theme';
import { deskSizes } from '../ui/deskSizes';

export const tableStyles = StyleSheet.create({
  line: {
    minHeight: deskSizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.card,
  },
  unticked: { paddingHorizontal: space.md },
  cell: {
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.xs,
    overflow: 'hidden',
  },
  right: { justifyContent: 'flex-end' },
  fill: { flex: 1, minWidth: 0 },
});

export const cellStyle = ({ width, flex = 1, right }) => [
  tableStyles.cell,
  width ? { width } : { flex },
  right && tableStyles.right,
];
