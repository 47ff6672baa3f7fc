import { readFile } from 'node:fs/promises';
import { SetupError } from '../../core/errors.js';
import { standardInput } from '../admin.js';

async function fromFile(file) {
  const bytes = await readFile(file).catch(({ code }) => {
    // The name is left out: it may be the settings themselves, given in place of a file.
    throw new SetupError(`The file of --settings cannot be read (${code})`);
  });
  // Windows PowerShell writes UTF-16.
  return new TextDecoder(bytes[0] === 0xff ? 'utf-16le' : 'utf-8').decode(bytes);
}

export async function readGivenSettings(file) {
  const json = file === '-' ? await standardInput() : await fromFile(file);
  try {
    return JSON.parse(json);
  } catch {
    // The parser's own message quotes the text, which holds secrets.
    throw new SetupError('The settings are not valid JSON');
  }
}

/** Asks on standard error, so that `--json` stays clean. With `existing` settings, Enter keeps one. */
export async function askSettings(questions, existing, terminal = { output: process.stderr }) {
  if (!(terminal.input ?? process.stdin).isTTY)
    throw new SetupError(
      'There is no terminal to ask in; give --settings FILE, or - for standard input',
    );
  const { confirm, input, password, select } = await import('@inquirer/prompts');

  function ask({ setting, message, choices, isYesNo, isSecret, faultOf }) {
    const current = existing?.[setting];
    if (choices) return select({ message, choices, default: current }, terminal);
    if (isYesNo) return confirm({ message, default: current ?? false }, terminal);
    const validate = (answer) => {
      const fault = (answer || !existing) && faultOf(answer);
      return fault ? `It ${fault}` : true;
    };
    if (!isSecret) return input({ message, default: current, validate }, terminal);
    const hint = existing ? ' (Enter keeps it)' : '';
    return password({ message: message + hint, mask: true, validate }, terminal);
  }

  const settings = {};
  for (const question of questions) {
    const answer = await ask(question);
    if (answer !== '') settings[question.setting] = answer;
  }
  return settings;
}
