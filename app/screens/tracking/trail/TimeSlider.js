import Slider from '@react-native-community/slider';
import { colors, sizes } from '../../../constants/theme';

export default function TimeSlider({ label, value, max, valueText, onChange }) {
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      tapToSeek
      step={1}
      value={value}
      maximumValue={max}
      onValueChange={onChange}
      thumbTintColor={colors.accent}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.controlBorder}
      style={{ height: sizes.target }}
    />
  );
}
