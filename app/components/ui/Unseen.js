import { StyleSheet } from 'react-native';
import Text from './Text';

/** Words for screen readers alone, where the eye has a column or a colour to go by. */
export default function Unseen(text) {
  return <Text {...text} style={styles.unseen} />;
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
