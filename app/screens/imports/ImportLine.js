import { StyleSheet } from 'react-native';
import { deskSizes } from '../../components/ui/deskSizes';
import Icon from '../../components/ui/Icon';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import { momentWords } from '../../components/ui/words';
import { colors, radii, space, tones } from '../../constants/theme';
import { goTo } from '../../services/navigation.service';
import { leftWords, STAGE_WORDS, tallyWords, undoneWords } from './importWords';

function standingWords(file) {
  if (file.stage) return STAGE_WORDS[file.stage];
  if (file.needsAction) return leftWords(file);
  return file.state === 'undone' ? `Undone: ${undoneWords(file)}` : tallyWords(file) || 'Nothing imported';
}

/** An import in a list. It opens when pressed. */
export default function ImportLine({ file }) {
  const look = file.needsAction ? tones.danger : { ...tones.neutral, color: colors.border };
  return (
    <Touchable
      onPress={() => goTo('Import', { importId: file.id })}
      style={[styles.line, { backgroundColor: look.ground, borderColor: look.color }]}
    >
      <Icon name="document-text-outline" size={16} color={look.text} />
      <Text variant="cell" color={colors.label} numberOfLines={3} style={styles.words}>
        <Text variant="cell">
          {file.name}: {standingWords(file)}
        </Text>
        {` · ${file.createdByName}, ${momentWords(file.createdAt)}`}
      </Text>
      <Icon name="chevron-forward" size={16} color={colors.label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: deskSizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  words: { flex: 1 },
});
