import { colors } from '../../constants/theme';
import IconButton from '../ui/IconButton';

/** Stands at the end of the field that `label` names. */
export default function ClearButton({ label, onPress }) {
  return <IconButton icon="close" label={`Clear ${label}`} color={colors.label} onPress={onPress} />;
}
