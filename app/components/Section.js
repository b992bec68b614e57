import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import Row from './Row';
import Text from './Text';

export default function Section({ title, hint, trailing, style, children }) {
  return (
    <View style={[styles.section, style]}>
      <Row spread>
        <View style={styles.words}>
          <Text variant="section">{title}</Text>
          {hint ? <Text variant="caption">{hint}</Text> : null}
        </View>
        {trailing}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md },
  words: { flex: 1, gap: 2 },
});
