import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../../constants/theme';

/** Decorative unless it has a `label`. */
export default function Icon({ name, size = 20, color = colors.text, label, style }) {
  const meaning = label ? { role: 'img', accessible: true, 'aria-label': label } : { 'aria-hidden': true };
  return <Ionicons name={name} size={size} color={color} style={style} {...meaning} />;
}
