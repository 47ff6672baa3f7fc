import { readdirSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { agentClient, httpClient } from '../support/clients.js';
import { command, serveProcess } from '../support/command.js';
import { openStorage, until } from '../support/index.js';

test('the stand-in takes any password, can expire and disable, and leaves nothing behind', async () => {
  const storage = await openStorage();
  const served = await serveProcess(storage, {
    args: ['--stand-in'],
    env: { TMPDIR: storage.folder },
  });
  onTestFinished(() => served.stop());
  const printed = (pattern) => until(() => pattern.exec(served.output.stdout)?.[1]);
  const [email, simulatorUrl] = [
    await printed(/(\S+@demo\.example)/),
    await printed(/Simulator +(\S+)\//),
  ];
  const control = (action) =>
    httpClient(() => simulatorUrl).post('/page/agents', { email, action });
  const signIn = (more) =>
    httpClient(() => served.url).post('/auth/login', {
      orgCode: 'demo',
      email,
      password: 'x',
      ...more,
    });

  const agent = agentClient(() => served.url, (await signIn()).body);
  expect((await agent.inbox()).length).toBeGreaterThan(0);
  expect((await signIn({ email: 'nobody@demo.example' })).status).toBe(400);
  expect(readdirSync(storage.folder, { recursive: true }).join()).not.toContain('sqlite');

  await control('expire');
  expect((await agent.get('/me')).status).toBe(401);
  await control('disable');
  expect((await signIn()).body.code).toBe('account_disabled');
  await control('enable');
  expect((await signIn()).status).toBe(200);

  await served.stop();
  expect(readdirSync(storage.folder)).toEqual([]);
});

test.each([
  [{ HOST: '192.0.2.1' }, 'HOST must be loopback'],
  [{ PUBLIC_URL: 'https://inbox.example' }, 'refuses a PUBLIC_URL'],
])('the stand-in refuses %j', async (env, reason) => {
  const { code, stderr } = await command(await openStorage(), ['serve', '--stand-in'], { env });

  expect(code).toBe(1);
  expect(stderr).toContain(reason);
});
