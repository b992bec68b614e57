import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FLAG_LABELS } from '../../../../domain/proofs/flags';
import { ANY_FLAG } from '../../../../domain/proofs/query';
import DriverFilter from '../../../components/accounts/DriverFilter';
import SearchField from '../../../components/forms/SearchField';
import Select from '../../../components/forms/Select';
import Sheet from '../../../components/overlays/Sheet';
import Button from '../../../components/ui/Button';
import IconButton from '../../../components/ui/IconButton';
import Pinned from '../../../components/ui/Pinned';
import Row from '../../../components/ui/Row';
import Segments from '../../../components/ui/Segments';
import useIsWide from '../../../components/ui/useIsWide';
import { space } from '../../../constants/theme';
import DaysSwitcher from './DaysSwitcher';
import { FAILED } from './useWallFilters';

const FLAGS = [
  { value: ANY_FLAG, label: 'With any flag' },
  { value: FAILED, label: 'Failed attempts' },
  ...Object.entries(FLAG_LABELS).map(([value, label]) => ({ value, label })),
];
const CHECKS = [
  { value: false, label: 'All' },
  { value: true, label: 'Not yet checked' },
];

/** One bar at a desk. A phone keeps the days and the search in view, and the rest in a sheet. */
export default function WallFilters({ filtering: { chosen, choose, days } }) {
  const wide = useIsWide();
  const [inSheet, setInSheet] = useState(false);
  const input = (name) => ({
    dense: wide,
    value: chosen[name],
    onChange: (value) => choose({ [name]: value }),
  });
  const select = (name) => ({ ...input(name), hideLabel: wide, style: wide && styles.select });

  const search = (
    <SearchField
      label="Search proofs"
      placeholder="Customer, address, reference"
      style={styles.search}
      {...input('search')}
    />
  );
  const others = (
    <>
      <DriverFilter {...select('driverId')} />
      <Select label="Flag" placeholder="Flagged or not" options={FLAGS} {...select('flag')} />
      <Segments label="Checked or not" options={CHECKS} {...input('unchecked')} />
    </>
  );
  if (wide)
    return (
      <Row style={styles.bar}>
        <DaysSwitcher dense {...days} />
        {search}
        {others}
      </Row>
    );

  const count = [chosen.driverId, chosen.flag, chosen.unchecked].filter(Boolean).length;
  const close = () => setInSheet(false);
  return (
    <Pinned style={styles.bar}>
      <Row gap={space.xs}>
        {search}
        <IconButton
          variant="circled"
          icon="options-outline"
          label={count ? `Filter, ${count} in force` : 'Filter'}
          count={count}
          onPress={() => setInSheet(true)}
        />
      </Row>
      <DaysSwitcher {...days} style={styles.days} />
      <Sheet
        visible={inSheet}
        title="Filter"
        onClose={close}
        footer={<Button title="Show proofs" onPress={close} />}
      >
        {others}
      </Sheet>
    </Pinned>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.gutter },
  search: { flex: 1 },
  select: { width: 176 },
  days: { marginTop: space.sm },
});
