import { StyleSheet } from 'react-native';
import { colors, space, tones } from '../../constants/theme';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Stretch from '../ui/Stretch';
import Text from '../ui/Text';

function lookOf(counted, expected) {
  if (counted >= expected) return counted === expected ? tones.success : tones.warning;
  return counted > 0
    ? { icon: 'contrast', text: colors.accent }
    : { icon: 'ellipse-outline', text: colors.label };
}

/** How many of one article are counted. `children` trail it. */
export default function CountLine({ name, detail, counted, expected, children }) {
  const { icon, text } = lookOf(counted, expected);
  return (
    <Row style={styles.line}>
      <Icon name={icon} size={24} color={text} />
      <Row wrap style={styles.words}>
        <Stretch least={80}>
          <Text variant="strong">{name}</Text>
          {detail ? (
            <Text variant="caption" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
        </Stretch>
        <Text variant="button" color={text}>
          {expected ? `${counted} of ${expected}` : counted}
        </Text>
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.xs },
  words: { flex: 1 },
});
