import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { ROOT } from '../../scripts/run.js';

/**
 * Runs `driver-dispatch <command>` on a free port. Gives `{url, port, output(), stop(signal)}`.
 * To restart a `serve`, stop it and start another with the same DATA_DIR and PORT in `env`.
 */
export async function startServer(command = 'stand-in', env = {}, cli = path.join(ROOT, 'server/cli.js')) {
  const child = spawn(process.execPath, [cli, command], {
    env: { ...process.env, PORT: '0', DATABASE_URL: '', WEBHOOK_ALLOW: '127.0.0.1', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  let output = '';
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', (text) => {
      output += text;
      const address = output.match(/https?:\/\/127\.0\.0\.1:\d+/);
      if (address) resolve(address[0]);
    });
    exited.then(() => reject(new Error(`The server stopped before it listened.\n${output}`)));
  });
  return {
    url,
    port: new URL(url).port,
    pid: child.pid,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
      process.off('exit', kill);
    },
  };
}
