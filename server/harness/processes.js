import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

// The child gets only the given settings, so it can never open a developer's own database.
const launch = (script, args, env) =>
  spawn(process.execPath, [fileURLToPath(new URL(`../src/${script}`, import.meta.url)), ...args], {
    env,
    stdio: ['ignore', 'pipe', 'pipe'],
  });

export async function runToEnd(script, args, env) {
  const child = launch(script, args, env);
  const [[code], stdout, stderr] = await Promise.all([
    once(child, 'exit'),
    text(child.stdout),
    text(child.stderr),
  ]);
  return { code, stdout, stderr };
}

/** Starts the server as a process of its own. `stop(signal)` answers its exit code. */
export async function startProcess(env) {
  const child = launch('main.js', [], { PORT: '0', ...env });
  const exited = once(child, 'exit');
  const errors = text(child.stderr);
  const [greeting] = await Promise.race([once(child.stdout, 'data'), exited]);
  const url = String(greeting).match(/http\S+/)?.[0];
  if (!url) throw new Error(await errors);
  async function stop(signal) {
    child.kill(signal);
    return (await exited)[0];
  }
  return { url, pid: child.pid, stop };
}
