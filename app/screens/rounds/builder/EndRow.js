import { View } from 'react-native';
import { formatCoordinates } from '../../../../domain/places/pin.js';
import { formatClock } from '../../../components/tasks/formatting';
import Icon from '../../../components/ui/Icon';
import IconDisc from '../../../components/ui/IconDisc';
import Text from '../../../components/ui/Text';
import Touchable from '../../../components/ui/Touchable';
import { colors } from '../../../constants/theme';
import { useOrg } from '../../../services/directory.service';
import { ENDS, kindOfPlace } from './roundEnds';
import { roundRowStyles } from './roundRowStyles';

/** Where and when a round is planned to start or to end: `which` says. */
export default function EndRow({ round, which, onPress }) {
  const { title, nowhere, timeField } = ENDS[which];
  const place = round[which];
  const kind = kindOfPlace(place, useOrg().data?.depot);
  const where = { depot: 'Depot', none: nowhere }[kind] ?? place.address ?? formatCoordinates(place);
  return (
    <Touchable style={roundRowStyles.row} onPress={onPress}>
      <View style={roundRowStyles.body}>
        <IconDisc name={kind === 'depot' ? 'home' : 'flag'} size={24} color={colors.text} />
        <Text variant="cell" color={colors.secondary} numberOfLines={2} style={roundRowStyles.words}>
          {title}: {where}
        </Text>
        <Text variant="cell" style={roundRowStyles.clock}>
          {formatClock(round[timeField])}
        </Text>
      </View>
      <View style={roundRowStyles.trailing}>
        <Icon name="create-outline" label="Change" size={16} color={colors.label} />
      </View>
    </Touchable>
  );
}
