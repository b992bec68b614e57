import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEstimateFeed } from '../../../services/estimates.service';
import DayHeader from './DayHeader';
import LoadingList from './LoadingList';
import OneRound from './OneRound';
import RoundActions from './RoundActions';
import StopList from './StopList';
import StopsMap, { RoadKeeper } from './StopsMap';

const OF_ONE_ROUND = { map: StopsMap, load: LoadingList };

/** One of `driversDays` that has a round. */
export default function RoundDay({ day, name, daySwitch, ...list }) {
  const [pane, setPane] = useState('stops');
  useEstimateFeed();
  return (
    <>
      <DayHeader day={day} name={name}>
        {daySwitch}
      </DayHeader>
      <View style={styles.pane}>
        {pane === 'stops' ? <StopList day={day} {...list} /> : <OneRound day={day} as={OF_ONE_ROUND[pane]} />}
      </View>
      <RoundActions day={day} pane={pane} onPane={setPane} />
      <RoadKeeper day={day} />
    </>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
});
