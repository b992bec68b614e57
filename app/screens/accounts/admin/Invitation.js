import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import CopyableLink from '../../../components/links/CopyableLink';
import Text from '../../../components/ui/Text';
import { colors, radii, space } from '../../../constants/theme';

export default function Invitation({ link, name }) {
  return (
    <>
      <Text variant="secondary">
        Let {name} scan the code, or send them the link. It works once, for 7 days. No e-mail is sent.
      </Text>
      <CopyableLink label="Invitation link" link={link}>
        <View accessible role="img" aria-label="QR code of the link" style={styles.code}>
          <QRCode value={link} size={184} />
        </View>
      </CopyableLink>
    </>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', padding: space.lg, borderRadius: radii.card, backgroundColor: colors.paper },
});
