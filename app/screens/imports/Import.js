import Screen from '../../components/frame/Screen';
import EmptyState from '../../components/ui/EmptyState';
import ProgressBar from '../../components/ui/ProgressBar';
import QueryState from '../../components/ui/QueryState';
import Text from '../../components/ui/Text';
import { useImport } from '../../services/imports.service';
import { goTo } from '../../services/navigation.service';
import ChooseOrders from './ChooseOrders';
import Preview from './Preview';
import { STAGE_WORDS } from './importWords';

function OneImport({ id }) {
  const query = useImport(id);
  const file = query.data;
  const isUnread = file?.state === 'working' && file.columns.length === 0;
  if (file && !isUnread) return <Preview file={file} />;
  return (
    <Screen title={file?.name ?? 'Import orders'}>
      <QueryState query={query}>
        {file ? (
          <>
            <ProgressBar label={STAGE_WORDS.reading} progress={file.progress} />
            <Text variant="caption">You can leave this page. The file will wait under Needs action.</Text>
          </>
        ) : (
          <EmptyState
            icon="document-outline"
            title="This import is gone"
            hint="It was discarded, or is more than 30 days old."
            action={{ title: 'Import a file', onPress: () => goTo('Import', {}) }}
          />
        )}
      </QueryState>
    </Screen>
  );
}

/** With an `importId`, that import. Without, the choice of a file, whose undated orders go on the board's day. */
export default function Import({ route }) {
  const id = route.params?.importId;
  return id ? <OneImport key={id} id={id} /> : <ChooseOrders />;
}
