import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/ui/Icon';
import Text from '../../../components/ui/Text';
import Touchable from '../../../components/ui/Touchable';
import { colors, radii, sizes, space } from '../../../constants/theme';
import { SECTIONS } from './sections';

const GROUPS = [...new Set(SECTIONS.map(({ group }) => group))];

function SectionLink({ section: { value, label, icon }, chosen, onChoose }) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      onPress={() => onChoose(value)}
      style={[styles.link, chosen && styles.chosen]}
    >
      <Icon name={icon} color={chosen ? colors.accent : colors.label} />
      <Text variant="strong" color={chosen && colors.accent} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export default function SectionList({ current, onChoose }) {
  return (
    <View role="radiogroup" aria-label="Section" style={styles.list}>
      {GROUPS.map((name) => (
        <View key={name}>
          <Text variant="label" style={styles.group}>
            {name}
          </Text>
          {SECTIONS.filter(({ group }) => group === name).map((section) => (
            <SectionLink key={section.value} {...{ section, onChoose }} chosen={section === current} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.lg },
  group: { paddingHorizontal: space.md, paddingBottom: space.xs },
  link: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radii.control,
  },
  chosen: { backgroundColor: colors.banner },
  label: { flex: 1 },
});
