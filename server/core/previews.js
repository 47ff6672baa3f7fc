import { fork } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const MAKER = fileURLToPath(new URL('./previewMaker.js', import.meta.url));
const IDLE_MS = 30_000;
// Left to itself, glibc keeps for each thread the most that the thread ever took: 700 MB was seen.
const RETURNING_MEMORY = { MALLOC_ARENA_MAX: '1', MALLOC_MMAP_THRESHOLD_: String(256 * 1024) };

let maker = null;

function startMaker() {
  const options = {
    env: { ...process.env, ...RETURNING_MEMORY },
    execArgv: [],
    serialization: 'advanced',
  };
  const child = fork(MAKER, { ...options, stdio: ['ignore', 'ignore', 'ignore', 'ipc'] });
  const waiting = new Map();
  let idle = null;

  function end() {
    if (maker === ask) maker = null;
    clearTimeout(idle);
    child.kill('SIGKILL');
    for (const answer of waiting.values()) answer(null);
  }

  function ask(path) {
    clearTimeout(idle);
    child.channel.ref();
    child.send(path);
    return new Promise((resolve) => waiting.set(path, resolve));
  }

  child.on('error', end).on('disconnect', end).unref();
  child.on('message', ({ path, preview }) => {
    waiting.get(path)(preview);
    waiting.delete(path);
    if (waiting.size > 0) return;
    child.channel?.unref();
    idle = setTimeout(end, IDLE_MS).unref();
  });
  return ask;
}

/**
 * A picture's size as it is shown, and a WebP thumbnail; null when it cannot be opened. A stranger's
 * picture is opened in another process, which it may crash, and which gives its memory back.
 */
export async function previewOf(path) {
  maker ??= startMaker();
  return maker(path);
}
