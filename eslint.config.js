import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { phoneRules } from './scripts/phone-lint.js';

const server = (...folders) => folders.map((folder) => `./server/${folder}`);
const app = (...folders) => folders.map((folder) => `./mobile/src/${folder}`);

// A service folder imports only from the rows above its own.
const serviceRows = [
  ['shared', 'auth', 'channelAccounts', 'events', 'media', 'installation'],
  ['agents', 'conversations', 'savedReplies', 'followUps'],
  ['customers', 'orders', 'labels', 'messages', 'notifications', 'admin'],
  ['outbound', 'reports', 'spreadsheets', 'erasure'],
  ['autoReplies'],
  ['inbound'],
];
const serviceLayers = serviceRows.flatMap((row, at) =>
  row.map((folder) => ({
    target: server(`services/${folder}`),
    from: './server/services',
    except: [folder, ...serviceRows.slice(0, at).flat()].map((name) => `./${name}`),
  })),
);
const servicesBut = (name) =>
  server(
    ...serviceRows
      .flat()
      .filter((folder) => folder !== name)
      .map((folder) => `services/${folder}`),
  );

// Imports run one way. Each target may not import from the folders named for it.
const layers = [
  { target: './rules', from: ['./server', './mobile', './simulator'] },
  { target: './simulator', from: ['./server', './mobile'] },
  { target: './server', from: ['./mobile'] },
  { target: server('api', 'workers', 'services', 'channels'), from: ['./simulator'] },
  { target: server('api', 'workers', 'cli'), from: server('repositories', 'channels', 'db') },
  { target: server('services'), from: server('api', 'workers', 'cli') },
  { target: server('repositories'), from: server('api', 'workers', 'cli', 'services', 'channels') },
  {
    target: server('channels'),
    from: server('api', 'workers', 'cli', 'services', 'repositories', 'db'),
  },
  {
    target: server('db', 'core'),
    from: server('api', 'workers', 'cli', 'services', 'repositories', 'channels'),
  },
  { target: './mobile/src', from: ['./server', './simulator'] },
  { target: app('components', 'hooks'), from: app('screens', 'navigation') },
  { target: app('redux', 'realtime'), from: app('screens', 'navigation', 'components', 'hooks') },
  ...serviceLayers,
  { target: servicesBut('installation'), from: server('db') },
  { target: server('services', 'repositories', 'core'), from: server('db/sqlite', 'db/postgres') },
  { target: app('redux'), from: app('realtime') },
  { target: app('push'), from: app('screens') },
  { target: './mobile/src/components/*.js', from: app('redux') },
];

const roleComparison = {
  selector: [
    'BinaryExpression[operator=/^[!=]==?$/] > Literal[value="lead"]',
    'BinaryExpression[operator=/^[!=]==?$/][left.property.name="role"][right.value="agent"]',
  ].join(),
  message: 'Ask rules/permissions.js.',
};

// Importing one of these by its root pulls all of it into the bundle.
const heavyRoots = [
  'lucide-react-native',
  'date-fns',
  'date-fns/locale',
  '@expo-google-fonts/inter',
  'simple-icons',
];

export default defineConfig([
  globalIgnores(['web', 'data', 'demo-data', 'test-results', 'mobile/{dist,android,ios,.expo}']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: {
      'import/named': 'error',
      // Needs every library's exports parsed, and catches nothing that running does not.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: layers }],
      'no-restricted-syntax': ['error', roleComparison],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['mobile/**', 'rules/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...heavyRoots.map((name) => ({ name, message: 'Import the one part that is needed.' })),
        { name: 'react-native', importNames: ['Alert'], message: 'It does nothing on the web.' },
      ],
    },
  },
  {
    files: ['mobile/src/**', 'rules/**'],
    ignores: ['**/*.web.js', 'rules/test/**'],
    rules: {
      ...phoneRules,
      'no-restricted-syntax': [...phoneRules['no-restricted-syntax'], roleComparison],
    },
  },
  {
    files: ['mobile/src/**'],
    ignores: ['mobile/src/components/Overlay.*.js'],
    rules: {
      'react/forbid-elements': [
        'error',
        { forbid: [{ element: 'Modal', message: 'use Overlay, which never nests them.' }] },
      ],
    },
  },
  { files: ['rules/permissions.js'], rules: phoneRules },
  { files: ['simulator/**'], rules: { 'import/no-cycle': 'error' } },
  {
    ignores: ['mobile/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
]);
