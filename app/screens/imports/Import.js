import Screen from '../../components/frame/Screen';
import EmptyState from '../../components/ui/EmptyState';
import ProgressBar from '../../components/ui/ProgressBar';
import QueryState from '../../components/ui/QueryState';
import Text from '../../components/ui/Text';
import { useImport } from '../../services/imports.service';
import { goTo } from '../../services/navigation.service';
import ChooseOrders from './ChooseOrders';
import DropTarget from './DropTarget';
import Preview from './Preview';
import { STAGE_WORDS, undoneWords } from './importWords';

const ANOTHER = { title: 'Import a file', onPress: () => goTo('Import', {}) };

const hasRowsToShow = ({ state, problem, columns }) =>
  state === 'working' ? columns.length > 0 : state !== 'undone' || Boolean(problem);

function WithoutRows({ file }) {
  if (!file) {
    const hint = 'It was discarded, or is more than 30 days old.';
    return <EmptyState icon="document-outline" title="This import is gone" hint={hint} action={ANOTHER} />;
  }
  if (file.state === 'undone')
    return (
      <EmptyState
        icon="arrow-undo-outline"
        title="This import was undone"
        hint={undoneWords(file)}
        action={ANOTHER}
      />
    );
  return (
    <>
      <ProgressBar label={STAGE_WORDS.reading} progress={file.progress} />
      <Text variant="caption">You can leave this page. The file will wait under Needs action.</Text>
    </>
  );
}

function OneImport({ id }) {
  const query = useImport(id);
  const file = query.data;
  if (file && hasRowsToShow(file)) return <Preview file={file} />;
  return (
    <>
      <Screen title={file?.name ?? 'Import orders'}>
        <QueryState query={query}>
          <WithoutRows file={file} />
        </QueryState>
      </Screen>
      <DropTarget />
    </>
  );
}

/** With an `importId`, that import. Without, the choice of a file, whose undated orders go on the board's day. */
export default function Import({ route }) {
  const id = route.params?.importId;
  return id ? <OneImport key={id} id={id} /> : <ChooseOrders />;
}
