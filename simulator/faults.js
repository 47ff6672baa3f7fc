import { once } from 'node:events';

/** Thrown to end a call with this answer, whichever platform it is for. */
export class Answer extends Error {
  constructor(status, body) {
    super(`answered ${status}`);
    this.status = status;
    this.body = body;
  }
}

/**
 * What can be scripted for a step of a chat (`send`, `download`, `profile`) or of an account (`upload`,
 * `history`):
 *
 * - `answer`: `refusal`, `throttle` or `crash`, in the platform's own words, and nothing is taken
 * - `lose`: the message is taken, and then the call ends in a `gateway` error or in `silence`
 * - `isQuiet`: no echo or status follows; `webhooksFirst`: they are delivered before the answer
 * - `before()`, `after(message)`: awaited around taking it; `redirectTo`: for a download
 * - `times`: how many calls it applies to, one by default
 */
export function createFaults() {
  const scripts = new Map();
  const scriptOf = (id, step) => scripts.get(`${step} ${id}`) ?? [];
  const peek = (id, step) => scriptOf(id, step).find(({ times }) => times > 0);

  return {
    peek,
    add: (id, step, fault) =>
      scripts.set(`${step} ${id}`, [...scriptOf(id, step), { times: 1, ...fault }]),
    clear: (id, step) => scripts.delete(`${step} ${id}`),

    next(id, step) {
      const fault = peek(id, step);
      if (fault) fault.times -= 1;
      return fault ?? {};
    },
  };
}

/** Plays the start of a step's next fault, and gives the fault. `answers` are the platform's own. */
export async function startStep(world, id, step, answers) {
  const fault = world.faults.next(id, step);
  await fault.before?.();
  if (fault.answer === 'crash') throw new Answer(500, 'Internal Server Error');
  if (fault.answer) throw new Answer(...answers[fault.answer]);
  return fault;
}

export async function loseAnswer(world, how) {
  if (how === 'silence' && !world.closed.aborted) await once(world.closed, 'abort');
  throw new Answer(502, 'Bad Gateway');
}
