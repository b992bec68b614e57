import { useMemo, useState } from 'react';
import { inListOrder } from '../../../../domain/rounds/driversDays';
import PhotosWanted from '../../../components/proofs/PhotosWanted';
import ProofNotices from '../../../components/proofs/ProofNotices';
import LateRecordNotices from '../../../components/tasks/LateRecordNotices';
import { useDaysOf, useOwnStops } from '../../../services/ownStops.service';
import DaySwitch, { nameDay } from '../../rounds/driver/DaySwitch';
import RoundDay from '../../rounds/driver/RoundDay';
import DriverList from './DriverList';
import UnfinishedForms from './UnfinishedForms';

const notices = (
  <>
    <PhotosWanted />
    <ProofNotices />
    <LateRecordNotices />
    <UnfinishedForms />
  </>
);

const tasksOf = (stops) => stops.map(({ task }) => task);

export default function MyTasks() {
  const stops = useOwnStops();
  const days = useDaysOf(stops);
  const [date, setDate] = useState(null);
  const day =
    days.find((each) => each.date === date) ??
    days.find((each) => each.stops.length + each.later.length) ??
    days[0];
  const daySwitch = <DaySwitch days={days} day={day} onChange={setDate} />;
  const roundDay = (list) => (
    <RoundDay key={day.date} day={day} name={nameDay(day, days)} daySwitch={daySwitch} {...list} />
  );
  return (
    <DriverList
      title="My tasks"
      scope="driver"
      tasks={useMemo(() => tasksOf(stops), [stops])}
      unfiltered={useMemo(() => tasksOf(inListOrder(day)), [day])}
      emptyHint="Tasks assigned to you appear here."
      notices={notices}
      besideFilters={daySwitch}
      inPlaceOfCards={day.rounds.length > 0 && roundDay}
    />
  );
}
