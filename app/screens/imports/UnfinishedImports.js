import { StyleSheet, View } from 'react-native';
import Button from '../../components/ui/Button';
import useIsWide from '../../components/ui/useIsWide';
import { countWords } from '../../components/ui/words';
import { space } from '../../constants/theme';
import { goTo } from '../../services/navigation.service';
import ImportLine from './ImportLine';

const MOST_SHOWN = 3;

/** Above the board's tasks: the imports whose rows have not all become tasks. */
export default function UnfinishedImports({ files }) {
  const wide = useIsWide();
  const more = files.length - MOST_SHOWN;
  return (
    <View role="group" aria-label="Imports that need action" style={[styles.list, wide && styles.atDesk]}>
      {files.slice(0, MOST_SHOWN).map((file) => (
        <ImportLine key={file.id} file={file} />
      ))}
      {more > 0 && (
        <Button dense variant="link" title={countWords(more, 'more import')} onPress={() => goTo('Import')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs },
  atDesk: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
