import { SectionList, StyleSheet, View } from 'react-native';
import Text from '../../components/ui/Text';
import { space } from '../../constants/theme';

const heading = ({ section }) => (
  <Text variant="label" role="heading" aria-level={3} style={styles.heading}>
    {section.title}
  </Text>
);

/** A `header` over those of the `sections` that have rows. Each is a SectionList's, with a `title`. */
export default function PlanList({ header, sections }) {
  return (
    <SectionList
      sections={sections.filter(({ data }) => data.length > 0)}
      keyExtractor={({ id, taskId }) => id ?? taskId}
      initialNumToRender={30}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={heading}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.md, paddingTop: space.md },
  heading: { paddingHorizontal: space.md, paddingTop: space.lg, paddingBottom: 6 },
});
