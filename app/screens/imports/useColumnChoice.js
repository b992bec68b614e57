import { useState } from 'react';

/** The `fields` of the file's columns with the dispatcher's corrections, which last until the columns are read anew. */
export default function useColumnChoice(file) {
  const [choice, setChoice] = useState(null);
  const asRead = JSON.stringify(file.columns);
  const fields = choice?.asRead === asRead ? choice.fields : file.columns.map(({ field }) => field);
  const isChanged = fields.some((field, at) => field !== file.columns[at].field);
  const isAsked = file.questions[0]?.about === 'fields';
  return {
    fields,
    isChanged,
    /** The rows mean little until this is settled. */
    isOpen: isChanged || isAsked,
    reset: () => setChoice(null),
    onFields: (chosen) => setChoice({ asRead, fields: chosen }),
  };
}
