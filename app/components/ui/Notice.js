import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space, tones } from '../../constants/theme';
import Button from './Button';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

/** A banner in the page. `action` is a Button's props. Draws nothing without words. */
export default function Notice({ tone = 'info', icon, title, message, action, onDismiss, style }) {
  if (!title && !message) return null;
  const look = tones[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      gap={0}
      style={[styles.notice, { backgroundColor: look.ground, borderColor: look.color }, style]}
    >
      <Icon name={icon ?? look.icon} color={look.text} style={styles.icon} />
      <View style={[styles.words, action && styles.aboveAction]}>
        {title ? <Text variant="strong">{title}</Text> : null}
        {message ? <Text variant={title ? 'secondary' : 'body'}>{message}</Text> : null}
        {action && <Button variant="link" compact style={styles.action} {...action} />}
      </View>
      {onDismiss && <IconButton icon="close" label="Dismiss" color={colors.secondary} onPress={onDismiss} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: sizes.target, alignItems: 'flex-start', borderRadius: radii.control, borderWidth: 1 },
  icon: { marginLeft: space.md, marginTop: 13 },
  words: { flex: 1, gap: 2, paddingVertical: 13, paddingHorizontal: space.md },
  aboveAction: { paddingBottom: 0 },
  action: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
