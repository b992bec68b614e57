import { Linking, ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../components/ui/Button';
import Notice from '../../components/ui/Notice';
import ProgressBar from '../../components/ui/ProgressBar';
import QueryState from '../../components/ui/QueryState';
import SettingsGroup from '../../components/ui/SettingsGroup';
import SettingsRow from '../../components/ui/SettingsRow';
import Text from '../../components/ui/Text';
import { space } from '../../constants/theme';
import { chooseMap, useMapStatus } from '../../services/mapImport.service';
import { useMapUpload } from '../../stores/uploads';
import { useAccount } from '../../stores/session';
import MapContents from './MapContents';

const SOURCES = [
  {
    host: 'download.geofabrik.de',
    hint: 'Countries and regions. Take the .osm.pbf of the smallest that covers your work.',
  },
  { host: 'extract.bbbike.org', hint: 'An area that you draw yourself. Choose the PBF format.' },
];

function Working({ name, step, progress, note }) {
  return (
    <SettingsGroup>
      <View style={styles.working}>
        <Text variant="strong">{name}</Text>
        <ProgressBar label={step ?? 'Starting'} progress={progress} />
        <Text variant="caption">{note}</Text>
      </View>
    </SettingsGroup>
  );
}

function Upload({ map, import: job }) {
  const account = useAccount();
  const { sending, failure } = useMapUpload();
  if (sending)
    return (
      <Working
        {...sending}
        step="Uploading"
        note="You can go on working. Keep the app open until it is sent."
      />
    );
  if (job?.state === 'working') {
    return <Working {...job} note="You can leave this page. Everyone gets the new map once it is whole." />;
  }
  const failed = failure ?? job;
  return (
    <>
      {failed && <Notice tone="danger" title={`${failed.name} was not imported`} message={failed.problem} />}
      <Button
        title={map ? 'Replace the map' : 'Choose a map file'}
        icon="cloud-upload-outline"
        variant={map ? 'secondary' : 'primary'}
        onPress={() => chooseMap(account)}
      />
    </>
  );
}

export default function MapAdmin() {
  return (
    <QueryState query={useMapStatus()}>
      {(status) => (
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          {status.map ? (
            <MapContents {...status} />
          ) : (
            <View style={styles.intro}>
              <Text variant="section">No map yet</Text>
              <Text variant="secondary">
                One free OpenStreetMap file of your region, up to 2&nbsp;GB, gives streets on the board, an
                address search and road times.
              </Text>
            </View>
          )}
          {status.canUpload ? (
            <Upload {...status} />
          ) : (
            <Notice
              title="Several organisations share this map"
              message="Ask whoever runs the server to run “driver-dispatch import-map FILE”."
            />
          )}
          <SettingsGroup title="Where to get a file">
            {SOURCES.map(({ host, hint }) => (
              <SettingsRow
                key={host}
                icon="open-outline"
                label={host}
                hint={hint}
                onPress={() => Linking.openURL(`https://${host}/`)}
              />
            ))}
          </SettingsGroup>
        </ScrollView>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, paddingHorizontal: space.gutter, paddingVertical: space.md },
  intro: { gap: space.xs },
  working: { gap: space.sm, paddingVertical: space.lg },
});
