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

// Each file of `commands/` exports a function that adds its commands to the program.
for (const [, commands] of await importFolder(new URL('./commands/', import.meta.url))) {
  commands.default(program);
}

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${String(error.message || error.code).replace(/\s*\n\s*/g, ' ')}`);
  process.exit(1);
}
