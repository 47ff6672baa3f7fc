import { expect, inboxRow } from './support.js';
import { untilLoaded } from './moments.js';

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const replyBox = (page) => page.getByRole('textbox', { name: 'Message' });
export const choose = (page, name) => page.getByRole('radio', { name }).click();

export async function openChat(page, customerName) {
  await inboxRow(page, customerName).click();
  await expect(page.getByRole('link', { name: `Customer page of ${customerName}` })).toBeVisible();
  await untilLoaded(page);
}

/**
 * Lets a test hold back what the server tells a page about its chats, as a slow network would: the
 * frames, and the answers to all but a PATCH, since any of them may bring a newer row.
 */
export async function slowLine(page) {
  let heldBack = null;
  const whenOpen = (pass) => (heldBack ? heldBack.push(pass) : pass());
  await page.routeWebSocket('**/socket', (socket) => {
    socket.connectToServer().onMessage((frame) => whenOpen(() => socket.send(frame)));
  });
  await page.route(
    ({ pathname }) => pathname.startsWith('/conversations'),
    async (route) => {
      const response = await route.fetch();
      if (route.request().method() !== 'PATCH') await new Promise(whenOpen);
      await route.fulfill({ response });
    },
  );
  await page.reload();
  return {
    hold: () => (heldBack = []),
    release() {
      heldBack.forEach((pass) => pass());
      heldBack = null;
    },
  };
}
