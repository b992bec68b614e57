import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { isAdmin } from '../../../../domain/access.js';
import Notice from '../../../components/Notice';
import { momentWords } from '../../../components/words';
import { space } from '../../../constants/theme';
import { useBasemap } from '../../../services/basemap.service';
import { useConnection } from '../../../services/socket.service';
import { useAccount } from '../../../stores/session';

/** Lies over the wide board's map, where appearing moves nothing else. */
export default function MapNotes() {
  const { state, since } = useConnection();
  const admin = isAdmin(useAccount());
  const basemap = useBasemap();
  const [dismissed, setDismissed] = useState(false);
  return (
    <View style={styles.notes}>
      {state === 'offline' && (
        <Notice
          tone="danger"
          icon="cloud-offline-outline"
          title="The board is not live"
          message={`It shows how things stood at ${momentWords(since)}, and catches up by itself.`}
        />
      )}
      {admin && Platform.OS === 'web' && basemap?.streets === false && !dismissed && (
        <Notice
          icon="map-outline"
          message="For streets, set BASEMAP on the server to a PMTiles file or a tile URL."
          onDismiss={() => setDismissed(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { position: 'absolute', top: space.md, left: space.md, right: 64, maxWidth: 400, gap: space.sm },
});
