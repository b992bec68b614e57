import { StyleSheet } from 'react-native';
import { colors, sizes, space } from '../../../constants/theme';
import { deskSizes } from '../../../components/ui/deskSizes';

/** Shared by a round's stops and its two ends, so that their columns line up. */
export const roundRowStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, borderColor: colors.card },
  body: {
    flex: 1,
    minHeight: deskSizes === sizes.byMouse ? 36 : sizes.target + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    outlineOffset: -2,
  },
  words: { flex: 1, minWidth: 0 },
  times: { maxWidth: '45%', alignItems: 'flex-end' },
  clock: { fontVariant: ['tabular-nums'] },
  trailing: { width: deskSizes.control, alignItems: 'center' },
});
