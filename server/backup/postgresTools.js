import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { rootCertificates } from 'node:tls';
import { promisify } from 'node:util';
import { Client } from '../db/postgres.js';
import { OperatorError } from '../operatorError.js';

// Not through `URL`, which refuses the form for a Unix socket and re-encodes the other parameters.
const withoutPasswordOrMode = (url) =>
  url
    .replace(/^(\w+:\/\/[^:/?]*):[^/?]*@/, '$1@')
    .replace(/(?<=[?&])(password|ssl|sslmode|uselibpqcompat)=[^&]*&?/g, '');

/** The tools read `sslmode` otherwise than the pg driver. These settings have them check what the driver does. */
async function tlsSettings({ ssl }, scratch) {
  if (!ssl) return {};
  if (ssl.rejectUnauthorized === false) return { PGSSLMODE: 'require' };
  const extra = process.env.NODE_EXTRA_CA_CERTS;
  const roots = path.join(scratch, 'roots.pem');
  await writeFile(roots, [...rootCertificates, extra ? await readFile(extra) : ''].join('\n'));
  // An `sslrootcert` in the address comes before these roots.
  return { PGSSLMODE: ssl.checkServerIdentity ? 'verify-ca' : 'verify-full', PGSSLROOTCERT: roots };
}

/** Every user of the machine can read a command line, so the password travels in the environment. */
export async function runPostgresTool(databaseUrl, tool, ...args) {
  const client = new Client({ connectionString: databaseUrl });
  const scratch = await mkdtemp(path.join(tmpdir(), 'dispatch-'));
  try {
    const tls = await tlsSettings(client, scratch);
    const env = { ...process.env, ...tls, PGPASSWORD: client.password ?? undefined };
    const connection = ['--no-password', `--dbname=${withoutPasswordOrMode(databaseUrl)}`];
    await promisify(execFile)(tool, [...connection, ...args], { env }).catch((error) => {
      throw new OperatorError(
        error.code === 'ENOENT'
          ? `${tool} is not on the PATH. Install PostgreSQL’s client tools, as new as the server or newer.`
          : `${tool} failed: ${error.stderr.trim() || error.signal}`,
      );
    });
  } finally {
    await rm(scratch, { recursive: true });
  }
}
