import { printAsync } from 'expo-print';

/** Opens the system's print dialog on a page of HTML. Resolves to false if it was closed unused. */
export const printHtml = (html) =>
  printAsync({ html }).then(
    () => true,
    // Only iOS tells.
    (error) => (/did not complete/i.test(error.message) ? false : Promise.reject(error)),
  );
