// `npm start`: installs and builds what is missing, then serves the demo.
import { installIfMissing } from './tasks.js';

installIfMissing();
await import('./build-web.js');

console.log('Starting the demo.');
process.argv.splice(2, 0, 'serve', '--demo');
await import('../server/cli/main.js');
