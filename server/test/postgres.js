import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, copyFileSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

const DEBIAN_HOME = '/usr/lib/postgresql';

/** The folder of the installed PostgreSQL's server programs, or undefined. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).sort((a, b) => b - a) : [];
  const folders = [
    ...process.env.PATH.split(path.delimiter),
    ...versions.map((each) => `${DEBIAN_HOME}/${each}/bin`),
  ];
  return folders.find((folder) => existsSync(path.join(folder, 'initdb')));
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await new Promise((resolve) => probe.close(resolve));
  return port;
}

/**
 * Starts a throwaway PostgreSQL on loopback and gives `{url, pause, resume, stop}`, or null if none is installed.
 * It skips syncing to disk unless `durable`. `tls` is the `{cert, key}` files to offer.
 */
export async function startPostgres({ durable = false, tls } = {}) {
  const programs = findPostgres();
  if (!programs) return null;
  const home = mkdtempSync(path.join(tmpdir(), 'dispatch-postgres-'));
  const data = path.join(home, 'data');
  // PostgreSQL refuses to run as root.
  const asRoot = process.getuid?.() === 0;
  if (asRoot) execFileSync('chown', ['nobody', home]);
  function run(program, ...args) {
    const [file, ...rest] = [
      ...(asRoot ? ['runuser', '-u', 'nobody', '--'] : []),
      path.join(programs, program),
      '-D',
      data,
      ...args,
    ];
    execFileSync(file, rest, {
      cwd: home,
      stdio: 'pipe',
      env: { ...process.env, PATH: `${process.env.PATH}:/usr/sbin:/sbin` },
    });
  }

  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${home} -c max_connections=300 -c fsync=${durable ? 'on' : 'off'}`;
  const resume = () => run('pg_ctl', '-w', '-l', path.join(home, 'log'), '-o', options, 'start');
  const pause = () => run('pg_ctl', '-w', '-m', 'fast', 'stop');
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  if (tls) {
    copyFileSync(tls.cert, path.join(data, 'server.crt'));
    copyFileSync(tls.key, path.join(data, 'server.key'));
    appendFileSync(path.join(data, 'postgresql.conf'), 'ssl = on\n');
    if (asRoot) execFileSync('chown', ['-R', 'nobody', data]);
  }
  resume();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    pause,
    resume,
    stop() {
      if (existsSync(path.join(data, 'postmaster.pid'))) pause();
      rmSync(home, { recursive: true, force: true });
    },
  };
}
