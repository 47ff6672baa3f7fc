import { expect, test } from 'vitest';
import { serverAddress } from '../signIn.js';

const read = (text, allowsHttp = false) => {
  const { data, error } = serverAddress({ allowsHttp }).safeParse(text);
  return data ?? error.issues[0].message;
};

test.each([
  [' Inbox.Example.com ', 'https://inbox.example.com'],
  ['https://inbox.example.com:8443/app/inbox?x=1', 'https://inbox.example.com:8443'],
  ['http://inbox.example.com', 'server_not_https'],
  ['https://inbox.example.com@other.example', 'server_invalid'],
  ['ftp://inbox.example.com', 'server_invalid'],
  ['https://', 'server_invalid'],
  ['', 'server_invalid'],
])('the server address %j reads as %s', (text, expected) => {
  expect(read(text)).toBe(expected);
});

test('only a development build takes plain HTTP', () => {
  expect(read('http://localhost:3000/', true)).toBe('http://localhost:3000');
});
