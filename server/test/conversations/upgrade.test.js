import fs from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { agentClient, httpClient } from '../support/clients.js';
import { command, serveProcess } from '../support/command.js';
import { openStorage } from '../support/index.js';
import { LEAD, RELEASES } from '../support/releaseData.js';

/** Appends what the shop said to a chat, and clears its marks as release 1.0.0 did. */
function appendAsBefore(db, chat, messages) {
  const insert = db.prepare(`
    insert into messages (id, orgId, conversationId, seq, kind, direction, text, sentBy, state, failureCode, createdAt, version)
    values (:id || :seq, :orgId, :id, :seq, 'message', 'out', 'Words', :sentBy, :state, :failureCode, :createdAt, 1)`);
  let seq = chat.lastSeq;
  for (const message of messages) {
    const blank = {
      sentBy: null,
      state: 'sent',
      failureCode: null,
      createdAt: chat.customerWroteAt + 1000,
    };
    insert.run({ id: chat.id, orgId: chat.orgId, seq: ++seq, ...blank, ...message });
  }
  db.prepare(
    'update conversations set lastSeq = ?, readSeq = ?, unreadCount = 0, waitingSince = null where id = ?',
  ).run(seq, seq, chat.id);
}

test('chats that release 1.0.0 had buried get their right marks on upgrading', async () => {
  const storage = await openStorage();
  const file = join(storage.env.DATA_DIR, 'team-inbox.sqlite');
  fs.cpSync(new URL('1.0.0', RELEASES), storage.env.DATA_DIR, { recursive: true });
  fs.writeFileSync(file, gunzipSync(fs.readFileSync(`${file}.gz`)));
  const db = new Database(file);
  const [greeted, refused, byHand] = db
    .prepare("select * from conversations where shelf = 'open' and unreadCount > 0")
    .all();
  const { id: sentBy } = db.prepare('select id from agents').get();
  appendAsBefore(db, greeted, [{}]);
  appendAsBefore(db, refused, [{ sentBy, state: 'failed', failureCode: 'refused' }, { sentBy }]);
  appendAsBefore(db, byHand, [{ createdAt: byHand.customerWroteAt + 60_000 }]);
  db.close();
  if (storage.env.DATABASE_URL) await command(storage, ['move-to-postgres']);

  const server = await serveProcess(storage);
  onTestFinished(() => server.stop());
  const lead = agentClient(
    () => server.url,
    (await httpClient(() => server.url).post('/auth/login', LEAD)).body,
  );

  expect(
    await Promise.all([greeted, refused, byHand].map(({ id }) => lead.conversation(id))),
  ).toMatchObject([
    { waitingSince: expect.any(String), unreadCount: greeted.unreadCount, notSentCount: 0 },
    { waitingSince: null, unreadCount: 0, notSentCount: 1 },
    { waitingSince: null, unreadCount: 0, notSentCount: 0 },
  ]);
  expect((await lead.messages(greeted.id)).at(-1).senderType).toBe('automatic');
  expect((await lead.messages(byHand.id)).at(-1).senderType).toBe('outside');
  const rows = await lead.inbox('limit=100');
  expect((await lead.get('/conversations/counts')).body.unread).toBe(
    rows.filter((row) => row.unreadCount > 0 && [null, lead.id].includes(row.assigneeId)).length,
  );
});
