// Writes the four brand marks for the app, so that its bundle need not carry all of Simple Icons.
import { writeFileSync } from 'node:fs';
import { siMessenger, siTelegram, siTiktok, siWhatsapp } from 'simple-icons';

const marks = [siMessenger, siTelegram, siTiktok, siWhatsapp].map(({ slug, path }) => [slug, path]);
writeFileSync(
  new URL('../mobile/src/theme/channelMarks.json', import.meta.url),
  `${JSON.stringify(Object.fromEntries(marks), null, 2)}\n`,
);
