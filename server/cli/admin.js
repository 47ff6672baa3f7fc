import { text } from 'node:stream/consumers';
import { readSettings } from '../core/settings.js';
import { explainStorageFault } from '../core/storageFaults.js';
import { organizationByCode } from '../services/admin/organizations.js';
import { openContext } from '../services/installation/context.js';
import { commandLine } from '../services/shared/actors.js';
import { demoSettings } from './demo/settings.js';

/** Adds a command with what every administrator's command has: `--json`, `--demo` and an example. */
export const adminCommand = (parent, usage, description, example) =>
  parent
    .command(usage)
    .description(description)
    .option('--json', 'print one JSON value')
    .option('--demo', "act on the demo's data")
    .addHelpText('after', `\nExample:\n  team-inbox ${example}`);

/** An action that runs `work(context, ...arguments, options)` and prints its result with `describe`. */
export const administer =
  (work, describe, opening) =>
  async (...given) => {
    const options = given.pop().opts();
    const context = await openContext(options.demo ? demoSettings() : readSettings(), opening);
    try {
      const result = await work(context, ...given);
      console.log(options.json ? JSON.stringify(result, null, 2) : describe(result));
    } catch (error) {
      throw explainStorageFault(error, context.settings);
    } finally {
      await context.close();
    }
  };

/** The same for a command that starts with an organization's code; `work` gets the actor in its place. */
export const inOrganization = (work, describe) =>
  administer(
    async (context, code, ...given) =>
      work(context, commandLine(await organizationByCode(context, code)), ...given),
    describe,
  );

/** Standard input without the line ending that `echo` adds. */
export const standardInput = async () => (await text(process.stdin)).replace(/\r?\n$/, '');
