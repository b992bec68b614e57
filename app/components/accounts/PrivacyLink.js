import { Linking } from 'react-native';
import { useServerInfo } from '../../services/auth.service';
import Button from '../ui/Button';

/** The operator's privacy policy, which both app stores want linked inside the app. Nothing if there is none. */
export default function PrivacyLink() {
  const url = useServerInfo().data?.privacyUrl;
  if (!url) return null;
  return <Button compact variant="link" title="Privacy policy" onPress={() => Linking.openURL(url)} />;
}
