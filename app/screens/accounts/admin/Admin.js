import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Screen from '../../../components/frame/Screen';
import Sheet from '../../../components/overlays/Sheet';
import Icon from '../../../components/ui/Icon';
import Text from '../../../components/ui/Text';
import Touchable from '../../../components/ui/Touchable';
import useIsWide from '../../../components/ui/useIsWide';
import { colors, radii, sizes, space } from '../../../constants/theme';
import SectionList from './SectionList';
import { SECTIONS } from './sections';

const LIST_WIDTH = 220;

/** A phone has no room for the list of sections, so it opens from the name of the one shown. */
function SectionPicker({ current, onChoose }) {
  const [open, setOpen] = useState(false);
  function choose(section) {
    setOpen(false);
    onChoose(section);
  }
  return (
    <>
      <Touchable
        aria-label={`${current.label}. All sections`}
        onPress={() => setOpen(true)}
        style={styles.picker}
      >
        <Icon name={current.icon} color={colors.accent} />
        <Text variant="button" style={styles.fill}>
          {current.label}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1}>
          All sections
        </Text>
        <Icon name="chevron-down" size={18} color={colors.label} />
      </Touchable>
      <Sheet visible={open} title="Admin sections" onClose={() => setOpen(false)}>
        <SectionList current={current} onChoose={choose} />
      </Sheet>
    </>
  );
}

export default function Admin({ route, navigation }) {
  const wide = useIsWide();
  const { fontScale } = useWindowDimensions();
  const current = SECTIONS.find(({ value }) => value === route.params?.section) ?? SECTIONS[0];
  const choice = { current, onChoose: (section) => navigation.setParams({ section }) };
  return (
    <Screen title="Admin" scroll={false} fullWidth={wide}>
      <View style={[styles.fill, wide && styles.beside]}>
        {wide ? (
          <ScrollView style={[styles.list, { width: LIST_WIDTH * fontScale }]}>
            <SectionList {...choice} />
          </ScrollView>
        ) : (
          <SectionPicker {...choice} />
        )}
        <View style={[styles.fill, !current.broad && styles.limited]}>
          <current.Content />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexDirection: 'row' },
  limited: { maxWidth: sizes.content },
  list: { flexGrow: 0, flexShrink: 0, paddingLeft: space.sm, paddingTop: space.md },
  picker: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.gutter,
    marginVertical: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.accentRule,
    backgroundColor: colors.banner,
  },
});
