let frame;

/** Opens the browser's print dialog on a page of HTML. A browser does not tell if it was used. */
export async function printHtml(html) {
  // Some browsers return from `print` at once, so a frame stays until the next one replaces it.
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), { srcdoc: html, tabIndex: -1 });
  frame.setAttribute('aria-hidden', 'true');
  Object.assign(frame.style, { position: 'fixed', width: 0, height: 0, border: 0 });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.print();
  return true;
}
