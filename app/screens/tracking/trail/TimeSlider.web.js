import { colors, sizes } from '../../../constants/theme';

export default function TimeSlider({ label, value, max, valueText, onChange }) {
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      value={value}
      max={max}
      onChange={({ target }) => onChange(target.valueAsNumber)}
      style={{
        height: sizes.target,
        margin: 0,
        accentColor: colors.accent,
        colorScheme: 'dark',
        cursor: 'pointer',
      }}
    />
  );
}
