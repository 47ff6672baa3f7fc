import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { until } from './waiting.js';

const main = fileURLToPath(new URL('../../cli/main.js', import.meta.url));

function launch({ folder, env }, args, moreEnv, { through = [], detached } = {}) {
  const [program, ...rest] = [...through, process.execPath, main, ...args];
  const child = spawn(program, rest, {
    cwd: folder,
    env: { ...env, ...moreEnv },
    detached,
  });
  const output = { stdout: '', stderr: '' };
  for (const name of Object.keys(output))
    child[name].setEncoding('utf8').on('data', (text) => (output[name] += text));
  return { child, output, exited: once(child, 'close') };
}

/** Runs `team-inbox` to its end on a storage. `json` is its output, when it was asked for. */
export async function command(storage, args, { input = '', env } = {}) {
  const { child, output, exited } = launch(storage, args, env);
  child.stdin.on('error', () => {}).end(input);
  const [code] = await exited;
  return {
    ...output,
    code,
    json: code === 0 && args.includes('--json') ? JSON.parse(output.stdout) : null,
  };
}

/** Runs `team-inbox serve` as a process of its own, until `stop`. `through` wraps the command. */
export async function serveProcess(storage, { args = [], env, ...how } = {}) {
  const { child, output, exited } = launch(storage, ['serve', ...args], env, how);
  const [url] = await until(() => {
    if (child.exitCode !== null) throw new Error(`The server did not start: ${output.stderr}`);
    return /http:\/\/[\d.]+:\d+/.exec(output.stdout);
  });

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return (await exited)[0];
  }
  return { url, output, stop, pid: child.pid };
}
