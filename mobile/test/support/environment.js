// Jest loads this outside the tests' sandbox and once for each worker, so all of a worker's tests
// share one process for their shops, and the server's modules are loaded only once.
const { fork } = require('node:child_process');
const path = require('node:path');
const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const SCRIPT = path.join(__dirname, '../../../server/test/support/shopProcess.js');

const waiting = new Map();
let lastId = 0;
let child = null;

function settle({ id, value, error }) {
  waiting.get(id)(error ? Promise.reject(new Error(error)) : value);
  waiting.delete(id);
  // Idle, the process does not keep Jest's from ending, and then ends too.
  if (waiting.size === 0) child?.channel.unref();
}

function start() {
  const started = fork(SCRIPT, { execArgv: [] }).on('message', settle);
  started.on('exit', () => {
    child = null;
    for (const id of waiting.keys()) settle({ id, error: "The shops' process has ended" });
  });
  started.unref();
  return started;
}

const callShopProcess = (name, ...values) =>
  new Promise((resolve) => {
    child ??= start();
    child.channel.ref();
    waiting.set(++lastId, resolve);
    child.send({ id: lastId, name, values });
  });

module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.global.callShopProcess = callShopProcess;
  }
};
