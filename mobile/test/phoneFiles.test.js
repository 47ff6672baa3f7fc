import axios from 'axios';
import { startActivityAsync } from 'expo-intent-launcher';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import { openFile } from '../src/device/mediaFiles';
import { unsentFiles } from '../src/device/unsentFiles';
import { openRemoteShop } from './support/remoteShop';

// Addresses are joined by the library's own code. Only the disk is left out.
jest.mock('expo-file-system', () => {
  const { PathUtilities } = jest.requireActual(
    '../../node_modules/expo-file-system/src/pathUtilities',
  );
  class Entry {
    static downloadFileAsync = async (_address, file) => file;
    constructor(...parts) {
      this.uri = this.contentUri = PathUtilities.join(...parts);
    }
    create() {}
  }
  return {
    File: Entry,
    Directory: Entry,
    Paths: { cache: 'file:///cache', document: 'file:///files' },
  };
});

/** What the phone's networking makes of a form: its parts, with the headers that React Native wrote. */
const bodyOf = (form) =>
  form
    .getParts()
    .map(({ headers, string = '%PDF-1.4' }) => {
      const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
      return `--edge\r\n${lines.join('')}\r\n${string}\r\n`;
    })
    .join('') + '--edge--\r\n';

test("a file sent with React Native's form keeps its name", async () => {
  const shop = await openRemoteShop();
  const token = await shop.run((all) => all.mai.accessToken);
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'multipart/form-data; boundary=edge',
  };
  const { FormData } = global;
  global.afterThisTest(() => (global.FormData = FormData));
  global.FormData = PhoneFormData;

  for (const name of ['Price list.pdf', 'Bảng giá 50%20.pdf', 'Invoice [1].pdf']) {
    const form = await unsentFiles.asForm('key', { name, mimeType: 'application/pdf' });
    expect((await axios.post(`${shop.url}/media`, bodyOf(form), { headers })).data.name).toBe(name);
  }
});

// The characters that java.net.URI takes in a path.
const JAVA_URI = /^file:\/\/([\w\-!.~'()*,;:$&+=@/]|%[\dA-F]{2})+$/;

test.each([
  ['Invoice [1].pdf', 'Invoice (1).pdf'],
  ['a^b{c}`d|e.pdf', 'a_b_c__d_e.pdf'],
  ['Bảng giá 50%.pdf', 'Bảng giá 50_.pdf'],
  ['../../secret', '__.._secret'],
])('Android can open "%s"', async (name, saved) => {
  startActivityAsync.mockResolvedValue({});
  await openFile(
    { id: 'f1', name, mimeType: 'application/pdf' },
    async () => 'https://shop.invalid',
  );
  const [, { data }] = startActivityAsync.mock.calls.at(-1);

  expect(data).toMatch(JAVA_URI);
  expect(decodeURIComponent(data)).toBe(`file:///cache/attachments/f1/${saved}`);
});
