import { useState } from 'react';
import { useRoundEditor } from '../../../services/roundEditor.service';
import { noteSkipped } from './skippedStops';

/**
 * Gives `change(fields)` for a sheet. It builds on the round as it was when the sheet opened, so what another
 * dispatcher did behind the sheet is refused once, and not overwritten unseen.
 */
export default function useSheetChange(round) {
  const editor = useRoundEditor();
  const [seen, setSeen] = useState(round);
  return (fields) =>
    editor.change(seen, fields).then(noteSkipped, (error) => {
      if (error.round) setSeen(error.round);
      throw error;
    });
}
