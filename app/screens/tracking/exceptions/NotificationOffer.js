import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../../components/ui/Button';
import { space } from '../../../constants/theme';
import { askToNotify, waitsToBeAsked } from '../../../device/notifications/notifications';
import { useMe } from '../../../services/me.service';

/** Shows until the browser has been told whether exceptions may reach a tab in the background. */
export default function NotificationOffer() {
  const [unasked, setUnasked] = useState(waitsToBeAsked);
  const wanted = useMe().data?.pushEnabled;
  if (!unasked || !wanted) return null;
  return (
    <Button
      dense
      variant="link"
      icon="notifications-outline"
      title="Notify me in other tabs"
      style={styles.offer}
      onPress={() => askToNotify({ pressed: true }).then(() => setUnasked(waitsToBeAsked()))}
    />
  );
}

const styles = StyleSheet.create({
  offer: { alignSelf: 'center', marginVertical: space.xs },
});
