import { StyleSheet, View } from 'react-native';
import Icon from '../../components/ui/Icon';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import { colors } from '../../constants/theme';
import { roundRowStyles } from '../rounds/builder/roundRowStyles';

/** A round or a task in a plan's list. Its `children` are lines under the `title`. */
export default function PlanRow({ leading, title, icon = 'chevron-forward', children, ...touchable }) {
  return (
    <Touchable style={[roundRowStyles.row, touchable['aria-expanded'] && styles.open]} {...touchable}>
      <View style={[roundRowStyles.body, styles.roomy]}>
        {leading}
        <View style={roundRowStyles.words}>
          <Text variant="strong">{title}</Text>
          {children}
        </View>
      </View>
      <View style={roundRowStyles.trailing}>
        <Icon name={icon} size={16} color={colors.label} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({ roomy: { paddingVertical: 6 }, open: { backgroundColor: colors.panel } });
