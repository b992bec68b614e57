import { StyleSheet, View } from 'react-native';
import Button from '../../../components/ui/Button';
import IconButton from '../../../components/ui/IconButton';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import useIsWide from '../../../components/ui/useIsWide';
import { colors, sizes, space } from '../../../constants/theme';

const KEYS = {
  'Left, Right': 'proofs',
  'Up, Down': 'photos',
  C: 'check and go on',
  U: 'uncheck',
  Esc: 'close',
};

function KeyHints() {
  return (
    <Row wrap gap={space.lg} style={styles.hints}>
      {Object.entries(KEYS).map(([key, meaning]) => (
        <Row key={key} gap={6}>
          <View style={styles.key}>
            <Text variant="caption" color={colors.text}>
              {key}
            </Text>
          </View>
          <Text variant="caption">{meaning}</Text>
        </Row>
      ))}
    </Row>
  );
}

/** `onPrevious` and `onNext` are missing at the ends. */
export default function ViewerBar({ checked, onPrevious, onNext, onCheck, onUncheck }) {
  const wide = useIsWide();
  const check = { icon: wide && 'checkmark', title: onNext ? 'Check and go on' : 'Check', onPress: onCheck };
  const uncheck = { variant: 'quiet', title: 'Uncheck', onPress: onUncheck };
  return (
    <Row style={styles.bar}>
      {wide && <KeyHints />}
      <Row style={wide ? styles.underFacts : styles.fill}>
        <IconButton
          variant="circled"
          icon="chevron-back"
          label="Previous proof"
          disabled={!onPrevious}
          onPress={onPrevious}
        />
        <Button {...(checked ? uncheck : check)} style={styles.fill} />
        <IconButton
          variant="circled"
          icon="chevron-forward"
          label="Next proof"
          disabled={!onNext}
          onPress={onNext}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  hints: { flex: 1, rowGap: space.xs, paddingLeft: space.xs },
  key: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  underFacts: { width: sizes.form - 2 * space.lg },
});
