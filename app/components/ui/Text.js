import { Text as NativeText } from 'react-native';
import { textGrowth, type } from '../../constants/theme';
import { usePinnedGrowth } from './Pinned';

const HEADING_LEVELS = { title: 1, section: 2 };

export default function Text({ variant = 'body', color, center, style, ...rest }) {
  const level = HEADING_LEVELS[variant];
  const growth = usePinnedGrowth() ?? textGrowth[variant];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={growth}
      style={[type[variant], color && { color }, center && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
