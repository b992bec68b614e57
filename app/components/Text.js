import { Text as NativeText } from 'react-native';
import { type } from '../constants/theme';

const HEADING_LEVELS = { title: 1, section: 2 };

export default function Text({ variant = 'body', color, center, style, ...rest }) {
  const level = HEADING_LEVELS[variant];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[type[variant], color && { color }, center && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
