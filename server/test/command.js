import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

export const ON_LINUX = { skip: process.platform !== 'linux' && 'This needs Linux’s view of a process' };

/** Starts the real command line. `ended` resolves to `{code, stdout, stderr}`. */
export function spawnCommand(args, env) {
  const child = spawn(process.execPath, [CLI, ...args], {
    env: { PATH: process.env.PATH, PORT: '0', ...env },
  });
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr']) child[name].on('data', (bytes) => (output[name] += bytes));
  return { child, output, ended: once(child, 'close').then(([code]) => ({ code, ...output })) };
}

export const runCommand = (args, env) => spawnCommand(args, env).ended;

export async function assertCommandRefused(args, env, sentence) {
  const { code, stderr } = await runCommand(args, env);
  assert.equal(code, 1);
  assert.match(stderr, sentence);
  assert.doesNotMatch(stderr, /\n\s+at /);
}

/** A server in a process of its own: `{url, setupToken, stop(signal?)}`. `stop` resolves as `runCommand` does. */
export async function spawnServer(env, command = 'serve') {
  const { child, output, ended } = spawnCommand([command], env);
  await Promise.race([once(child.stdout, 'data'), ended]);
  if (!output.stdout) throw new Error(`${command} did not start: ${output.stderr}`);
  return {
    url: /https?:\S+/.exec(output.stdout)[0],
    child,
    setupToken: /token=(\S+)/.exec(output.stdout)?.[1],
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
