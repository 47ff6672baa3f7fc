#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { Command } from 'commander';
import { importFolder } from '../core/modules.js';

// Whatever a command writes holds customers' data, so it is for this user alone.
process.umask(0o077);

const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));
const program = new Command('team-inbox')
  .description("A shop's shared inbox for Messenger, Telegram, TikTok and WhatsApp")
  .version(version)
  .showSuggestionAfterError(false);

// Each file of `commands/` exports a function that adds its commands to the program. A command
// that has a file of its name needs no other, which saves their time and memory.
const folder = new URL('./commands/', import.meta.url);
for (const [, commands] of await importFolder(folder, process.argv[2])) commands.default(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${String(error.message || error.code).replace(/\s*\n\s*/g, ' ')}`);
  process.exit(1);
}
