import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space, tones } from '../constants/theme';
import Button from './Button';
import IconDisc from './IconDisc';
import Overlay from './Overlay';
import CentredWords from './CentredWords';

/** `confirm` is a Button's props. A null `cancelTitle` leaves only that button. */
export default function Dialog({
  visible = true,
  onClose,
  holdsInput,
  icon,
  tone = 'warning',
  title,
  message,
  confirm,
  cancelTitle = 'Cancel',
  children,
}) {
  if (!visible) return null;
  const look = tones[tone];
  return (
    <Overlay holdsInput={holdsInput} label={title} onClose={onClose} style={styles.centred}>
      <ScrollView
        style={styles.dialog}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.heading}>
          <IconDisc name={icon ?? look.icon} size={64} color={look.text} ground={look.ground} />
          <CentredWords title={title} detail={message} />
        </View>
        {children}
        <View style={styles.buttons}>
          {confirm && <Button variant={tone === 'danger' ? 'danger' : 'primary'} {...confirm} />}
          {cancelTitle && <Button variant="secondary" title={cancelTitle} onPress={onClose} />}
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  dialog: {
    flexGrow: 0,
    width: '90%',
    maxWidth: sizes.form,
    maxHeight: '86%',
    backgroundColor: colors.card,
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: colors.border,
  },
  content: { padding: space.xl, gap: space.lg },
  heading: { alignItems: 'center', gap: space.md },
  buttons: { gap: space.md, marginTop: space.xs },
});
