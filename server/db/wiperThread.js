import Database from 'better-sqlite3';

export default function wipe({ file, rewrite }) {
  const sqlite = new Database(file, { fileMustExist: true, timeout: 10_000 });
  try {
    sqlite.pragma('synchronous = FULL');
    sqlite.pragma('secure_delete = ON');
    if (rewrite) sqlite.exec('vacuum');
    // Writes wait while this waits for readers, and a backup may read for minutes.
    sqlite.pragma('busy_timeout = 1000');
    const [{ busy }] = sqlite.pragma('wal_checkpoint(truncate)');
    if (busy) throw new Error('SQLite’s log cannot be emptied while it is being read, as by a backup.');
  } finally {
    sqlite.close();
  }
}
