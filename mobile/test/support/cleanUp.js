const { configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 30_000 });

// The server answers whenever it does, outside any act() of the test's.
const { error } = console;
console.error = (...parts) => String(parts[0]).includes('not wrapped in act') || error(...parts);

const endings = [];

/** Runs `end` after the current test, last registered first. */
global.afterThisTest = (end) => endings.unshift(end);

afterEach(async () => {
  for (const end of endings.splice(0)) await end();
});
