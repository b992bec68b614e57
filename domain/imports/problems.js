// A problem is `{level, field?, line?, message}`. An `error` must be mended, a `check` may be confirmed instead, and a
// `report` asks for nothing.

/** Gives `say`, which adds to a row's `problems` and `notes`. Saying a problem gives null, for a reader to return. */
export function sayingTo(row, line) {
  const add = (level) => (field, message) => {
    const isSaid = row.problems.some((said) => said.message === message && said.line === line);
    if (!isSaid) row.problems.push({ level, field, line, message });
    return null;
  };
  return {
    error: add('error'),
    check: add('check'),
    report: add('report'),
    note: (sentence) => void (row.notes.includes(sentence) || row.notes.push(sentence)),
    onLine: (other) => sayingTo(row, other),
  };
}

/** `confirmed` holds the problems that the dispatcher has seen and accepted. `skipped` overrules `leftOut`. */
export function stateOf({ problems, confirmed, skipped, leftOut }) {
  if (skipped ?? leftOut) return 'skipped';
  if (problems.some(({ level }) => level === 'error')) return 'error';
  const isConfirmed = ({ message }) => confirmed?.some((seen) => seen.message === message);
  return problems.some((problem) => problem.level === 'check' && !isConfirmed(problem)) ? 'check' : 'ready';
}
