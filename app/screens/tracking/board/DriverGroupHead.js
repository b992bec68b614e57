import { StyleSheet, View } from 'react-native';
import { countStops } from '../../../../domain/tracking/progress.js';
import { diallerFor } from '../../../components/accounts/dialler';
import ProgressLine from '../../../components/tracking/ProgressLine';
import IconButton from '../../../components/ui/IconButton';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import Touchable from '../../../components/ui/Touchable';
import { deskSizes } from '../../../components/ui/deskSizes';
import useIsWide from '../../../components/ui/useIsWide';
import { countWords } from '../../../components/ui/words';
import { colors, sizes, space } from '../../../constants/theme';
import { goTo } from '../../../services/navigation.service';
import { selectDriver } from '../../../stores/board';
import { rowStyles } from './rowStyles';

/** Over a driver's rows, or those of a draft round: who it is and how far they are. `brief` leaves out the buttons. */
export default function DriverGroupHead({ group, board, brief }) {
  const { driverId, heading, daysTasks, draft } = group;
  const wide = useIsWide();
  const driver = board.allDrivers.find(({ id }) => id === driverId);
  const call = !brief && !draft && diallerFor(driver?.phone);
  const words = { numberOfLines: wide ? 1 : undefined, style: wide && rowStyles.fills };

  function open() {
    selectDriver(driverId, 'list');
    if (!wide) goTo('BoardMap');
  }
  const Who = driver ? Touchable : View;
  return (
    <Row gap={space.xs}>
      <Who
        {...(driver && { onPress: open })}
        style={[rowStyles.fills, wide ? styles.inLine : styles.stacked]}
      >
        <Text variant="strong" numberOfLines={1} style={wide && styles.name}>
          {heading}
        </Text>
        {draft ? (
          <Text variant="caption" {...words}>
            {countWords(draft.stops.length, 'stop')}
          </Text>
        ) : (
          <ProgressLine
            driverId={board.day.isToday ? driverId : null}
            fallback={countStops(daysTasks)}
            {...words}
          />
        )}
      </Who>
      {call && (
        <IconButton
          dense={wide}
          icon="call-outline"
          color={colors.label}
          label={`Call ${driver.name}`}
          onPress={call}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  inLine: { minHeight: deskSizes.control, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stacked: { minHeight: sizes.target, justifyContent: 'center' },
  name: { maxWidth: '60%' },
});
