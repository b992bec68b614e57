import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

// Babel and ESLint make garbage fast, and collect it less often with more room.
export const ROOMY_HEAP = { NODE_OPTIONS: `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}` };

/** Runs a program, and throws if it fails. What it prints goes to the stream `output`, or else to our own. */
export async function run(program, args, { cwd = ROOT, env, output } = {}) {
  // On Windows, npm and npx are batch files, which only a shell can start.
  const shell = process.platform === 'win32' && program !== process.execPath;
  const stdio = output ? ['ignore', 'pipe', 'pipe'] : 'inherit';
  const child = spawn(program, args, { cwd, env: { ...process.env, ...env }, stdio, shell });
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (bytes) => output.write(bytes));
  const [code] = await once(child, 'close');
  if (code !== 0) throw new Error(`\`${program} ${args.slice(0, 3).join(' ')}\` failed.`);
}

/** Like Promise.all, but a failure leaves no other program running. */
export async function allEnded(runs) {
  await Promise.allSettled(runs);
  await Promise.all(runs);
}
