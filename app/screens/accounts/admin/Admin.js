import { StyleSheet } from 'react-native';
import Screen from '../../../components/frame/Screen';
import Segments from '../../../components/ui/Segments';
import { space } from '../../../constants/theme';
import General from './General';
import Groups from '../../fleet/Groups';
import MapAdmin from '../../places/MapAdmin';
import People from './People';
import Vehicles from '../../fleet/Vehicles';

const SECTIONS = [
  { value: 'people', label: 'People', Content: People },
  { value: 'groups', label: 'Groups', Content: Groups },
  { value: 'vehicles', label: 'Vehicles', Content: Vehicles },
  { value: 'map', label: 'Map', Content: MapAdmin },
  { value: 'general', label: 'General', Content: General },
];

export default function Admin({ route, navigation }) {
  const { value, Content } =
    SECTIONS.find((section) => section.value === route.params?.section) ?? SECTIONS[0];
  return (
    <Screen title="Admin" scroll={false}>
      <Segments
        label="Section"
        options={SECTIONS}
        value={value}
        onChange={(section) => navigation.setParams({ section })}
        style={styles.segments}
      />
      <Content />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: space.gutter, marginVertical: space.xs },
});
