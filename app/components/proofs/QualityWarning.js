import { StyleSheet, View } from 'react-native';
import { radii, sizes, space, tones } from '../../constants/theme';
import Button from '../ui/Button';
import LocalImage from '../media/LocalImage';
import Row from '../ui/Row';
import Text from '../ui/Text';

const ADVICE = {
  dark: { verdict: 'is too dark', tip: 'Turn on a light or the torch.' },
  blurred: { verdict: 'looks blurred', tip: 'Hold still and let it focus.' },
};

/** Asks about the newest poor photo that the driver has not chosen to keep. It blocks nothing. */
export default function QualityWarning({ roll, onRetake }) {
  const photo = roll.photos.findLast(({ quality, kept }) => quality && !kept);
  if (!photo) return null;
  const { verdict, tip } = ADVICE[photo.quality];
  return (
    <View role="alert" style={styles.warning}>
      <Row gap={space.md}>
        <LocalImage file={photo.file} label="The poor photo" style={styles.thumb} />
        <View style={styles.fill}>
          <Text variant="strong">{`Photo ${roll.photos.indexOf(photo) + 1} ${verdict}`}</Text>
          <Text variant="secondary">{tip}</Text>
        </View>
      </Row>
      <Row>
        <Button compact title="Retake" style={styles.fill} onPress={() => onRetake(photo.id)} />
        <Button
          compact
          variant="secondary"
          title="Keep"
          style={styles.fill}
          onPress={() => roll.update(photo.id, { kept: true })}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  warning: {
    gap: space.md,
    padding: space.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: tones.warning.color,
    backgroundColor: tones.warning.ground,
  },
  thumb: { width: sizes.target, height: sizes.target, borderRadius: radii.control },
  fill: { flex: 1 },
});
