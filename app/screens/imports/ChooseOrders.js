import { useMutation } from '@tanstack/react-query';
import { getStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';
import Screen from '../../components/frame/Screen';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import CentredWords from '../../components/ui/CentredWords';
import Notice from '../../components/ui/Notice';
import ProgressBar from '../../components/ui/ProgressBar';
import Section from '../../components/ui/Section';
import Text from '../../components/ui/Text';
import useIsWide from '../../components/ui/useIsWide';
import { pickFile } from '../../device/files/pickFile';
import { HAND_OVER, useDownloads } from '../../services/downloads.service';
import { useRecentImports, useUnfinishedImports } from '../../services/imports.service';
import { showToast, toastError } from '../../stores/toasts';
import { useOrdersUpload } from '../../stores/uploads';
import DropTarget from './DropTarget';
import ImportLine from './ImportLine';
import { dayWords } from './importWords';
import useStartImport from './useStartImport';

const NOTHING_COPIED = Platform.select({
  web: 'Nothing came from the clipboard. Copy the cells with their header, then press Ctrl+V or ⌘V on this page.',
  default: 'Nothing came from the clipboard. Copy the cells with their header first.',
});

function Imports({ title, files }) {
  if (files.length === 0) return null;
  return (
    <Section title={title}>
      {files.map((file) => (
        <ImportLine key={file.id} file={file} />
      ))}
    </Section>
  );
}

function Template() {
  const downloads = useDownloads();
  const download = useMutation({
    mutationFn: () => downloads.small('/exports/import-template', {}, 'Orders template.csv'),
    onError: toastError,
  });
  return (
    <Button
      variant="link"
      compact
      icon={HAND_OVER.icon}
      title={`${HAND_OVER.verb} a template`}
      loading={download.isPending}
      onPress={() => download.mutate()}
    />
  );
}

export default function ChooseOrders() {
  const { day, start } = useStartImport();
  const { sending, failure } = useOrdersUpload();
  const unfinished = useUnfinishedImports().data ?? [];
  const finished = useRecentImports().data?.filter((file) => !file.needsAction) ?? [];
  const canDrop = useIsWide() && Platform.OS === 'web';

  async function choose() {
    const file = await pickFile();
    if (file) start({ file });
  }

  async function paste() {
    const text = await getStringAsync().catch(() => '');
    if (text.trim()) start({ text });
    else showToast(NOTHING_COPIED, { tone: 'warning' });
  }

  return (
    <>
      <Screen title="Import orders">
        {failure && (
          <Notice
            tone="danger"
            title={`Could not import “${failure.name}”`}
            message={failure.problem}
            action={failure.retry && { title: 'Try again', onPress: failure.retry }}
            onDismiss={() => useOrdersUpload.setState({ failure: null })}
          />
        )}
        <Card footer={<Template />}>
          <CentredWords
            title={canDrop ? 'Drop a CSV or Excel file here' : 'From a CSV or Excel file'}
            detail={`You see every row before anything changes. Orders with no date are for ${dayWords(day)}.`}
          />
          {sending ? (
            <ProgressBar label={`Sending “${sending.name}”`} progress={sending.progress} />
          ) : (
            <>
              <Button icon="document-outline" title="Choose a file" onPress={choose} />
              <Button variant="quiet" icon="clipboard-outline" title="Paste cells" onPress={paste} />
            </>
          )}
          <Text variant="caption" center>
            Only an address is needed. Your own columns work, as do those of Shopify, WooCommerce, Onfleet and
            Detrack.
          </Text>
        </Card>
        <Imports title="Needs action" files={unfinished} />
        <Imports title="Recent imports" files={finished} />
      </Screen>
      <DropTarget anyText />
    </>
  );
}
