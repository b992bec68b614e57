import { Fragment } from 'react';
import { FIELD_LABELS, isAboutPlace, STOCK_FIELDS } from '../../../domain/imports/fields.js';
import Field from '../../components/forms/Field';
import AddressMatches from '../../components/places/AddressMatches';
import useSettled from '../../components/ui/useSettled';
import { useAddressSearch } from '../../services/geocode.service';
import { hasPin } from './ImportMap';
import { cellKey } from './useRowDraft';

const ON_SEVERAL_LINES = ['instructions', 'items'];

const isCellOf = ({ field, line }, problem, row) =>
  field === problem.field && (!STOCK_FIELDS.includes(field) || line === (problem.line ?? row.line));

const labelOf = ({ field, line }, { lines }) =>
  STOCK_FIELDS.includes(field) && lines.length > 1
    ? `${FIELD_LABELS[field]}, line ${line}`
    : FIELD_LABELS[field];

function Matches({ cell, draft }) {
  const typed = useSettled(cell.value);
  const search = useAddressSearch(typed);
  function pick(match) {
    draft.type(cell, match.completed ?? match.address);
    // A rough place must not pass for a pin that was set by hand.
    if (!match.approximate) draft.placePin(match);
  }
  const keepPin = draft.isPlaceTyped && hasPin(draft.row) && (() => draft.placePin(draft.row.task));
  return <AddressMatches {...{ typed, search }} onPick={pick} onKeepPin={keepPin} />;
}

/** The cells of the `draft`'s row as fields, those with a problem first. `map` goes under the address. */
export default function RowCells({ draft, dense, autoFocus, map, onSubmit }) {
  const { row, cells, pin, isPlaceTyped } = draft;
  const isDoubted = (cell) => row.problems.some((problem) => isCellOf(cell, problem, row));
  const isPlaceOpen = isPlaceTyped || (row.state !== 'ready' && row.problems.some(isAboutPlace));
  return [...cells.filter(isDoubted), ...cells.filter((cell) => !isDoubted(cell))].map((cell, index) => (
    <Fragment key={cellKey(cell)}>
      <Field
        dense={dense}
        label={labelOf(cell, row)}
        icon={isDoubted(cell) && row.state !== 'ready' ? 'warning-outline' : undefined}
        value={ON_SEVERAL_LINES.includes(cell.field) ? cell.value : cell.value.replaceAll('\n', ', ')}
        autoFocus={autoFocus && index === 0}
        autoCorrect={false}
        onChange={(value) => draft.type(cell, value)}
        {...(ON_SEVERAL_LINES.includes(cell.field) ? { multiline: true } : { onSubmitEditing: onSubmit })}
      />
      {cell.field === 'address' && (
        <>
          {isPlaceOpen && !pin && cell.value.trim() !== '' && <Matches {...{ cell, draft }} />}
          {map}
        </>
      )}
    </Fragment>
  ));
}
