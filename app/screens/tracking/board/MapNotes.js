import { Platform, StyleSheet, View } from 'react-native';
import { isAdmin } from '../../../../domain/accounts/access.js';
import Button from '../../../components/ui/Button';
import Notice from '../../../components/ui/Notice';
import { momentWords } from '../../../components/ui/words';
import { colors, space } from '../../../constants/theme';
import { useBasemap } from '../../../services/basemap.service';
import { goTo } from '../../../services/navigation.service';
import { useConnection } from '../../../services/socket.service';
import { useAccount } from '../../../stores/session';

/** Lies over the wide board's map, where appearing moves nothing else. */
export default function MapNotes() {
  const { state, since } = useConnection();
  const admin = isAdmin(useAccount());
  const basemap = useBasemap();
  return (
    <>
      {state === 'offline' && (
        <View style={styles.offline}>
          <Notice
            tone="danger"
            icon="cloud-offline-outline"
            title="The board is not live"
            message={`It shows how things stood at ${momentWords(since)}, and catches up by itself.`}
          />
        </View>
      )}
      {state !== 'offline' && admin && Platform.OS === 'web' && basemap?.streets === false && (
        <Button
          title="Add streets to this map"
          icon="map-outline"
          variant="secondary"
          compact
          style={styles.streets}
          onPress={() => goTo('Admin', { section: 'map' })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offline: { position: 'absolute', top: space.md, left: space.md, right: 64, maxWidth: 400 },
  streets: { position: 'absolute', top: space.md, left: space.md, backgroundColor: colors.page },
});
