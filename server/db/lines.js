/** For each `given` line, the `existing` one that it names by id or, naming none, still reads the same as. */
export function earlierLines(existing, given, sameBy) {
  const unclaimed = new Map(existing.map((line) => [line.id, line]));
  const claim = (line) => (line && unclaimed.delete(line.id) ? line : undefined);
  const named = given.map((line) => claim(unclaimed.get(line.id)));
  return given.map((line, index) => {
    const alike = (old) => !line.id && sameBy.every((field) => old[field] === line[field]);
    return named[index] ?? claim([...unclaimed.values()].find(alike));
  });
}
