import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../../constants/theme';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Segments from '../ui/Segments';
import Touchable from '../ui/Touchable';

export const STARTING_LENS = { facing: 'back', flash: 'off', torch: false, zoomLevel: 0 };

const FLASH_MODES = {
  off: { icon: 'flash-off', next: 'auto' },
  auto: { icon: 'flash-outline', next: 'on' },
  on: { icon: 'flash', next: 'off' },
};
const ZOOM_OPTIONS = ['Wide', 'Near', 'Close'].map((label, value) => ({ label, value }));

export function RoundButton({ lit, ...button }) {
  return <IconButton color={lit ? colors.accent : colors.text} style={styles.round} {...button} />;
}

export function LightButtons({ features, lens, onChange }) {
  const { icon, next } = FLASH_MODES[lens.flash];
  return (
    <Row>
      {features.flash && (
        <RoundButton
          icon={icon}
          label={`Flash ${lens.flash}`}
          lit={lens.flash !== 'off'}
          onPress={() => onChange({ flash: next })}
        />
      )}
      {features.torch && (
        <RoundButton
          role="switch"
          aria-checked={lens.torch}
          icon={lens.torch ? 'flashlight' : 'flashlight-outline'}
          label="Torch"
          lit={lens.torch}
          onPress={() => onChange({ torch: !lens.torch })}
        />
      )}
    </Row>
  );
}

export function ZoomPicker({ lens, onChange }) {
  return (
    <Segments
      label="Zoom"
      options={ZOOM_OPTIONS}
      value={lens.zoomLevel}
      onChange={(zoomLevel) => onChange({ zoomLevel })}
      style={styles.zoom}
    />
  );
}

export function Shutter(button) {
  return (
    <Touchable aria-label="Take photo" style={styles.ring} {...button}>
      <View style={styles.shutter} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: radii.round, backgroundColor: colors.scrim },
  zoom: { alignSelf: 'center', minWidth: sizes.target * 4.5, backgroundColor: colors.scrim },
  ring: { padding: space.xs, borderRadius: radii.round, borderWidth: 3, borderColor: colors.text },
  shutter: { width: 70, height: 70, borderRadius: radii.round, backgroundColor: colors.text },
});
