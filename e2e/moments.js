// What a person, being slower than a test, never has to wait for.
import { expect } from '@playwright/test';

/** Resolves once the page's next socket has caught up. Call it before whatever opens that socket. */
export const nextConnection = (page) =>
  new Promise((resolve) =>
    page.on('websocket', (socket) =>
      socket.on(
        'framereceived',
        ({ payload }) => JSON.parse(payload).type === 'ready' && resolve(),
      ),
    ),
  );

/** A reply answers only what its sender has been shown, so a chat is used once its messages are in. */
export const untilLoaded = (page) =>
  expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);

/** Lets React draw what it has queued, and run the effects of that. It queues both as messages. */
export const untilDrawn = (page) =>
  page.evaluate(async () => {
    const { port1, port2 } = new MessageChannel();
    for (let round = 0; round < 2; round += 1) {
      await new Promise(requestAnimationFrame);
      await new Promise((heard) => {
        port1.onmessage = heard;
        port2.postMessage(null);
      });
    }
  });

/** Fills a field, and lets its form take note that there is something to lose. */
export async function edit(field, text) {
  await field.fill(text);
  await untilDrawn(field.page());
}

/** Closes the one open sheet with Escape, which it hears from a frame after it is drawn. */
export async function escapeSheet(page) {
  await expect(page.getByRole('dialog')).toBeVisible();
  await untilDrawn(page);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
