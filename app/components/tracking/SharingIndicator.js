import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { tracksInBackground } from '../../device/location/background';
import { radii, space, tones } from '../../constants/theme';
import { useLocation } from '../../stores/location';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';
import useRoom from '../ui/useRoom';
import useSetSharing from './useSetSharing';

function detailOf({ waiting, inBackground }) {
  // One fix is often on its way; more than that is a backlog.
  if (waiting > 1) return `${waiting} positions saved to send later`;
  if (inBackground) return 'Until your tasks are done';
  return `Only while this ${tracksInBackground ? 'app' : 'page'} is open`;
}

function troubleOf({ state, tooRough }) {
  if (state === 'approximate')
    return { title: 'Sharing is on', detail: 'Your location is too rough to show' };
  if (state && state !== 'ok') return { title: 'Sharing is on', detail: 'Your location cannot be read' };
  return tooRough && { title: 'Dispatch cannot place you', detail: 'The GPS signal is too weak here' };
}

const NOT_SHARED = { tone: 'neutral', icon: 'pause-circle-outline', title: 'Location not shared' };
const PAUSED_BY_APP = { ...NOT_SHARED, title: 'Sharing paused', detail: 'Until you start a task' };

function describe(location) {
  const { onShift, working, pausedFor } = location;
  if (!onShift && !working) return null;
  if (!onShift) return pausedFor ? PAUSED_BY_APP : NOT_SHARED;
  const trouble = troubleOf(location);
  if (trouble) return { onShift, tone: 'warning', icon: 'warning-outline', ...trouble };
  return {
    onShift,
    tone: 'success',
    icon: 'radio-outline',
    title: 'Sharing location',
    detail: detailOf(location),
  };
}

function Strip({ onShift, tone, icon, title, detail }) {
  const setSharing = useSetSharing();
  const look = tones[tone];
  // Large text on a small screen leaves room for the second line only when it warns.
  const { low, large } = useRoom();
  const terse = low && large && tone !== 'warning';
  return (
    <Row style={[styles.strip, { backgroundColor: look.ground }]}>
      <Icon name={icon} color={look.text} />
      <View style={styles.words}>
        <Text variant="strong" role="status">
          {title}
        </Text>
        {detail && !terse ? <Text variant="caption">{detail}</Text> : null}
      </View>
      <Button
        compact
        variant="link"
        title={onShift ? 'Pause' : 'Share'}
        aria-label={onShift ? 'Pause location sharing' : 'Share location'}
        onPress={() => setSharing(!onShift)}
      />
    </Row>
  );
}

/** On every screen of a driver who has a task under way: whether dispatch can see them, and one tap to change it. */
export default function SharingIndicator() {
  const strip = useLocation(useShallow(describe));
  return strip && <Strip {...strip} />;
}

const styles = StyleSheet.create({
  strip: {
    marginHorizontal: space.gutter,
    marginBottom: space.sm,
    paddingLeft: space.md,
    borderRadius: radii.control,
  },
  words: { flex: 1, paddingVertical: space.xs },
});
