// A form saves only what its user changed, so that it never undoes what someone else saved while it was open.
import { useState } from 'react';

/** Gives `changesIn(values)`. A field that was sent once is always sent again: a failed save may have arrived. */
export function useChanges(opening) {
  const [{ before, changed }] = useState(() => ({ before: opening, changed: new Set() }));
  return (values) => {
    for (const name of Object.keys({ ...before, ...values })) {
      if (values[name] !== before[name]) changed.add(name);
    }
    return Object.fromEntries([...changed].map((name) => [name, values[name]]));
  };
}

const asFields = (ids) => Object.fromEntries(ids.map((id) => [id, true]));

/** The same for a list of ids, whose changes are `{added, removed}`. */
export function useListChanges(opening) {
  const changesIn = useChanges(asFields(opening));
  return (ids) => {
    const changed = Object.keys(changesIn(asFields(ids)));
    return {
      added: changed.filter((id) => ids.includes(id)),
      removed: changed.filter((id) => !ids.includes(id)),
    };
  };
}
