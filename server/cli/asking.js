// On standard error, so that `--json` still prints one value.
async function ask(kind, question) {
  const prompts = await import('@inquirer/prompts');
  return prompts[kind](question, { output: process.stderr });
}

export const askText = (message) => ask('input', { message });

export const askSecret = (message) =>
  ask('password', { message, mask: true, validate: (typed) => typed !== '' || 'Type it first' });
