import { colors } from '../../constants/theme';
import IconButton from '../ui/IconButton';
import useRoom from '../ui/useRoom';
import Field from './Field';

export default function SearchField({ placeholder, ...field }) {
  const { cramped } = useRoom();
  const clear = (
    <IconButton
      dense={field.dense}
      icon="close"
      label="Clear search"
      color={colors.label}
      onPress={() => field.onChange('')}
    />
  );
  return (
    <Field
      hideLabel
      icon="search-outline"
      placeholder={cramped ? 'Search' : placeholder}
      enterKeyHint="search"
      autoCorrect={false}
      autoCapitalize="none"
      maxLength={200}
      trailing={field.value ? clear : null}
      {...field}
    />
  );
}
