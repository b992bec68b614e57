// SQLite: busy, full, unwritable. PostgreSQL: connection, rollback, resource, shutdown and I/O classes.
const OUTAGE_CODE =
  /^(SQLITE_(BUSY|FULL|IOERR|CANTOPEN|READONLY|NOMEM)\w*|(08|40|53|57|58)\w{3}|25006|55000|3D000|E(CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH|NOSPC|DQUOT|ROFS|IO|FBIG|MFILE|NFILE|STALE))$/;
// The pg driver gives no code to a connection that it lost.
const OUTAGE_MESSAGE = /^(Connection terminated|timeout (expired|exceeded)|Client .* is not queryable)/;

/** Whether storage is out of reach or full, so that the same request may succeed later. */
export const isOutage = (error) => OUTAGE_CODE.test(error.code) || OUTAGE_MESSAGE.test(error.message);

/** Another process holds SQLite's write lock. */
export const isLocked = (error) => /^SQLITE_BUSY/.test(error.code);

export const isDeadlock = (error) => error.code === '40P01';

export const isUniqueViolation = ({ code }) =>
  code === '23505' || code === 'SQLITE_CONSTRAINT_UNIQUE' || code === 'SQLITE_CONSTRAINT_PRIMARYKEY';
