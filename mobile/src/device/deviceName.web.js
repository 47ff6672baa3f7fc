// In this order, because each browser and system also names the ones that it descends from.
const BROWSERS = {
  Edge: /Edg/,
  Opera: /OPR/,
  'Samsung Internet': /SamsungBrowser/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Windows: /Windows/,
  macOS: /Macintosh/,
  ChromeOS: /CrOS/,
  Linux: /Linux/,
};

const named = (marks) => Object.keys(marks).find((name) => marks[name].test(navigator.userAgent));

export const deviceName = () => [named(BROWSERS), named(SYSTEMS)].filter(Boolean).join(' · ');
