import fs from 'node:fs';
import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { databaseFile } from '../../core/dataFolder.js';
import { subjectOf } from '../../core/redaction.js';
import { readSettings } from '../../core/settings.js';
import { openContext } from '../../services/installation/context.js';
import { openStorage } from '../support/index.js';
import { RELEASES } from '../support/releaseData.js';

test("release 1.0.0's events get their subjects, and lose what was deleted under it", async () => {
  const { env } = await openStorage();
  const file = databaseFile(env.DATA_DIR);
  fs.cpSync(new URL('1.0.0', RELEASES), env.DATA_DIR, { recursive: true });
  fs.writeFileSync(file, gunzipSync(fs.readFileSync(`${file}.gz`)));
  const old = new Database(file);
  const one = (query) => old.prepare(query).get();
  const message = one("select * from messages where direction = 'in' and length(text) > 25");
  const customer = one("select * from customers where source = 'walk_in'");
  const holding = (words) =>
    one(`select count(*) as count from events where instr(data, '${words}')`).count;
  const secrets = [message.text.slice(0, 25), customer.phoneE164];
  expect(secrets.map((words) => holding(words.replaceAll("'", "''")))).not.toContain(0);
  old.prepare("update messages set text = '', deletedAt = 1 where id = ?").run(message.id);
  old.prepare('delete from customers where id = ?').run(customer.id);
  old.close();

  const context = await openContext(readSettings(env));
  onTestFinished(context.close);
  const events = await context.store.installation().db.selectFrom('events').selectAll().execute();
  for (const { type, data, subjectId } of events.filter((event) => event.type !== 'redacted'))
    expect(subjectId, type).toBe(subjectOf(type, JSON.parse(data)));
  for (const words of secrets)
    expect(events.filter(({ data }) => data.includes(words))).toEqual([]);
});
