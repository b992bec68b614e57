import { useMemo } from 'react';
import { isAdmin } from '../../../../domain/accounts/access.js';
import EmptyState from '../../../components/ui/EmptyState';
import QueryState from '../../../components/ui/QueryState';
import { goTo } from '../../../services/navigation.service';
import { selectDriver, setSearch, useBoard } from '../../../stores/board';
import { useAccount } from '../../../stores/session';
import DriverRow from './DriverRow';
import SteadyList from './SteadyList';
import { driverListOf } from './boardModel';

const select = (driver) => selectDriver(driver.id, 'list');

function NoDrivers({ searching }) {
  const admin = isAdmin(useAccount());
  if (searching) {
    const action = { title: 'Clear search', onPress: () => setSearch('') };
    return <EmptyState icon="search-outline" title="No drivers match" action={action} />;
  }
  return (
    <EmptyState
      icon="people-outline"
      title="No drivers yet"
      hint={admin ? 'They appear on the map once they accept a task.' : 'Ask an admin to invite them.'}
      action={admin && { title: 'Invite a driver', onPress: () => goTo('Admin', { section: 'people' }) }}
    />
  );
}

/** With `arrowKeys` the list is one stop of the Tab key, and the arrows select within it. */
export default function DriverList({ board: { users, drivers, allDrivers, silentIds }, arrowKeys }) {
  const driverId = useBoard((state) => state.driverId);
  const pickedOn = useBoard((state) => state.pickedOn);
  const search = useBoard((state) => state.search);
  const items = useMemo(() => driverListOf(drivers, silentIds), [drivers, silentIds]);
  return (
    <QueryState query={users}>
      <SteadyList
        label="Drivers"
        items={items}
        filterKey={search}
        empty={<NoDrivers searching={allDrivers.length > 0} />}
        selectedId={driverId}
        revealSelected={pickedOn === 'map'}
        onStep={arrowKeys ? select : undefined}
        renderRow={(driver) => (
          <DriverRow
            driver={driver}
            selected={driver.id === driverId}
            tabIndex={arrowKeys ? -1 : undefined}
            onPress={select}
          />
        )}
      />
    </QueryState>
  );
}
