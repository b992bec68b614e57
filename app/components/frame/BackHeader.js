import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../constants/theme';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** Without `onBack` the title starts the line, as beside the open drawer. */
export default function BackHeader({ title, onBack, actions }) {
  return (
    <Row style={styles.header}>
      {onBack && <IconButton variant="circled" icon="arrow-back" label="Back" onPress={onBack} />}
      <Text
        variant={onBack ? 'section' : 'title'}
        aria-level={1}
        center={Boolean(onBack)}
        numberOfLines={2}
        style={[styles.title, !onBack && styles.leading]}
      >
        {title}
      </Text>
      <View style={styles.actions}>{actions}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  title: { flex: 1 },
  leading: { marginLeft: space.xs },
  actions: { minWidth: sizes.target, minHeight: sizes.target, flexDirection: 'row', alignItems: 'center' },
});
