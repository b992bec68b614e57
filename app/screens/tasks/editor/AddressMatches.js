import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/ui/Icon';
import Text from '../../../components/ui/Text';
import Touchable from '../../../components/ui/Touchable';
import { colors, radii, sizes, space } from '../../../constants/theme';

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

function progressOf({ data, error, isPaused }) {
  if (error || isPaused) return 'Address search cannot be reached. You can still paste coordinates below.';
  if (!data) return 'Searching…';
  return data.length === 0 ? 'No match. Add the town to the address, or paste coordinates below.' : null;
}

export default function AddressMatches({ search, highlighted, onPick, onKeepPin }) {
  const progress = progressOf(search);
  return (
    <View role="group" aria-label="Address matches" style={styles.matches}>
      {search.data?.map((match, index) => (
        <Choice
          key={`${match.address} ${match.lat} ${match.lng}`}
          icon={match.approximate ? 'business-outline' : 'location-outline'}
          label={match.address}
          hint={match.approximate && 'Approximate'}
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
