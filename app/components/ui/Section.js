import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import Row from './Row';
import Stretch from './Stretch';
import Text from './Text';

export default function Section({ title, hint, trailing, style, children, ...view }) {
  return (
    <View style={[styles.section, style]} {...view}>
      <Row spread wrap>
        <Stretch style={styles.words}>
          <Text variant="section">{title}</Text>
          {hint ? <Text variant="caption">{hint}</Text> : null}
        </Stretch>
        {trailing}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md },
  words: { gap: 2 },
});
