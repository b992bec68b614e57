import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Button from '../../../components/ui/Button';
import Field from '../../../components/forms/Field';
import Notice from '../../../components/ui/Notice';
import Text from '../../../components/ui/Text';
import { colors, radii, space } from '../../../constants/theme';

const LOOPBACK = /^https?:\/\/(localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])[:/]/i;

export default function Invitation({ link, name }) {
  const [copied, setCopied] = useState(false);
  return (
    <>
      <Text variant="secondary">
        Let {name} scan the code, or send them the link. It works once, for 7 days. No e-mail is sent.
      </Text>
      {LOOPBACK.test(link) && (
        <Notice
          tone="warning"
          title="No phone can reach this link"
          message="It opens only on the computer that runs the server. Set HOST and PUBLIC_URL to an address that phones can reach, restart the server and make a new link."
        />
      )}
      <View accessible role="img" aria-label="QR code of the link" style={styles.code}>
        <QRCode value={link} size={184} />
      </View>
      <Field label="Invitation link" value={link} readOnly selectTextOnFocus />
      <Button
        icon={copied ? 'checkmark' : 'copy-outline'}
        title={copied ? 'Copied' : 'Copy link'}
        onPress={async () => setCopied(await setStringAsync(link))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', padding: space.lg, borderRadius: radii.card, backgroundColor: colors.paper },
});
