import { StyleSheet, View } from 'react-native';
import { readMapLink } from '../../../domain/places/mapLinks';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import { colors, radii, sizes, space } from '../../constants/theme';

function Choice({ icon, label, hint, highlighted, onPress }) {
  return (
    <Touchable
      aria-label={hint ? `${label}, ${hint}` : label}
      onPress={onPress}
      style={[styles.choice, highlighted && styles.highlighted]}
    >
      <Icon name={icon} color={colors.accent} />
      <View style={styles.words}>
        <Text>{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
    </Touchable>
  );
}

function hintOf({ sure, approximate }) {
  if (approximate) return 'Approximate';
  return sure ? 'Exact match' : 'Possible match';
}

function iconOf({ sure, approximate }) {
  if (approximate) return 'business-outline';
  return sure ? 'checkmark-circle' : 'location-outline';
}

function progressOf({ data, error, isPaused }, typed) {
  if (error || isPaused) return 'Address search cannot be reached. You can still paste coordinates below.';
  if (!data) return 'Searching…';
  if (data.length > 0) return null;
  return readMapLink(typed)
    ? 'This link does not say where the place is. If it is a short link, open it and copy the full one.'
    : 'No match. Add the town to the address, or paste coordinates below.';
}

export default function AddressMatches({ typed, search, highlighted, onPick, onKeepPin }) {
  const progress = progressOf(search, typed);
  return (
    <View role="group" aria-label="Address matches" style={styles.matches}>
      {search.data?.map((match, index) => (
        <Choice
          key={`${match.address} ${match.lat} ${match.lng}`}
          icon={iconOf(match)}
          label={match.address}
          hint={hintOf(match)}
          highlighted={index === highlighted}
          onPress={() => onPick(match)}
        />
      ))}
      {progress && (
        <Text variant="secondary" role="status" style={styles.progress}>
          {progress}
        </Text>
      )}
      {onKeepPin && <Choice icon="pin-outline" label="Keep the pin where it is" onPress={onKeepPin} />}
    </View>
  );
}

const styles = StyleSheet.create({
  matches: {
    backgroundColor: colors.card,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  highlighted: { backgroundColor: colors.accentFaint },
  words: { flex: 1 },
  progress: { padding: space.md },
});
