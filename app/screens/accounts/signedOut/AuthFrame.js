import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../../../components/ui/IconButton';
import Logo from '../../../components/ui/Logo';
import CentredWords from '../../../components/ui/CentredWords';
import { colors, radii, sizes, space } from '../../../constants/theme';
import { goBack } from '../../../services/navigation.service';
import TownPicture from './TownPicture';

/** A navy banner overlapped by a black card. The `front` page has a tall banner and no way back. */
export default function AuthFrame({ title, subtitle, front, children }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={{ height: insets.top, backgroundColor: colors.banner }} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scroll}>
        <View style={[styles.banner, front && styles.tall]}>
          {front ? <TownPicture /> : <Logo size={64} />}
          {!front && (
            <IconButton
              variant="circled"
              icon="arrow-back"
              label="Back"
              onPress={goBack}
              style={styles.back}
            />
          )}
        </View>
        <View style={[styles.card, { paddingBottom: insets.bottom + space.xl }]}>
          <View style={styles.heading}>
            <CentredWords variant="title" title={title} detail={subtitle} />
          </View>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  scroll: { flexGrow: 1 },
  banner: {
    minHeight: 160,
    paddingBottom: radii.banner,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.banner,
  },
  tall: { flexGrow: 1, minHeight: 210 },
  back: { position: 'absolute', top: space.sm, left: space.lg },
  card: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.form + 2 * space.gutter,
    marginTop: -radii.banner,
    paddingTop: space.xxl,
    paddingHorizontal: space.xl,
    gap: space.lg,
    backgroundColor: colors.page,
    borderTopLeftRadius: radii.banner,
    borderTopRightRadius: radii.banner,
  },
  heading: { gap: space.sm, marginBottom: space.xs },
});
