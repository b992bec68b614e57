import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space, tones } from '../../constants/theme';
import Button from '../ui/Button';
import CentredWords from '../ui/CentredWords';
import IconDisc from '../ui/IconDisc';
import Overlay from './Overlay';
import Pinned from '../ui/Pinned';
import Row from '../ui/Row';
import useRoom from '../ui/useRoom';

/** `confirm` is a Button's props. A null `cancelTitle` leaves only that button. The buttons never scroll away. */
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
  const { low } = useRoom();
  if (!visible) return null;
  const look = tones[tone];
  return (
    <Overlay holdsInput={holdsInput} label={title} onClose={onClose} style={styles.centred}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <View style={styles.heading}>
            {!low && <IconDisc name={icon ?? look.icon} size={64} color={look.text} ground={look.ground} />}
            <CentredWords title={title} detail={message} />
          </View>
          {children}
        </ScrollView>
        <Pinned as={Row} wrap style={styles.buttons}>
          {cancelTitle && (
            <Button variant="secondary" title={cancelTitle} style={styles.button} onPress={onClose} />
          )}
          {confirm && (
            <Button variant={tone === 'danger' ? 'danger' : 'primary'} style={styles.button} {...confirm} />
          )}
        </Pinned>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '92%',
    maxWidth: sizes.form,
    maxHeight: '88%',
    backgroundColor: colors.card,
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: colors.border,
  },
  content: { padding: space.lg, paddingTop: space.gutter, paddingBottom: space.xs, gap: space.lg },
  heading: { alignItems: 'center', gap: space.md },
  buttons: { padding: space.lg, paddingTop: space.md },
  button: { flexGrow: 1 },
});
