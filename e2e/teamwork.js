import { expect, inboxRow } from './support.js';

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const replyBox = (page) => page.getByRole('textbox', { name: 'Message' });
export const choose = (page, name) => page.getByRole('radio', { name }).click();

export async function openChat(page, customerName) {
  await inboxRow(page, customerName).click();
  await expect(page.getByRole('link', { name: `Customer page of ${customerName}` })).toBeVisible();
}

/** Lets a test hold back what the server tells a page, as a slow network would. */
export async function slowLine(page) {
  let heldBack = null;
  await page.routeWebSocket('**/socket', (socket) => {
    socket.connectToServer().onMessage((frame) => {
      const pass = () => socket.send(frame);
      if (heldBack) heldBack.push(pass);
      else pass();
    });
  });
  await page.reload();
  return {
    hold: () => (heldBack = []),
    release() {
      heldBack.forEach((pass) => pass());
      heldBack = null;
    },
  };
}
