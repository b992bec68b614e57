import FilterSearch from '../../../components/tasks/FilterSearch';
import useTaskFiltering from '../../../components/tasks/useTaskFiltering';
import { requestFit, setSearch, useBoard } from '../../../stores/board';

/** The search field and the filters. Submitting a search brings its results into view on the map. */
export default function BoardSearch({ board: { origin, originName }, ...field }) {
  return (
    <FilterSearch
      filtering={useTaskFiltering('board', origin)}
      originName={originName}
      label="Search by driver, vehicle, customer, address, reference or phone"
      placeholder="Name, reference, phone"
      value={useBoard((board) => board.search)}
      onChange={setSearch}
      onSubmitEditing={requestFit}
      {...field}
    />
  );
}
