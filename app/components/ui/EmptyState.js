import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../constants/theme';
import Button from './Button';
import IconDisc from './IconDisc';
import CentredWords from './CentredWords';

/** `action` is a Button's props. */
export default function EmptyState({ icon, title, hint, action, children }) {
  return (
    <View style={styles.empty}>
      <IconDisc name={icon} size={72} color={colors.label} ground={colors.card} />
      <CentredWords title={title} detail={hint} />
      {action && <Button variant="secondary" style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: sizes.form,
    gap: space.md,
    paddingVertical: 48,
    paddingHorizontal: space.gutter,
  },
  action: { marginTop: space.sm },
});
