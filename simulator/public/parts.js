export function element(tag, properties, ...children) {
  const made = Object.assign(document.createElement(tag), properties);
  made.append(...children.filter(Boolean));
  return made;
}

/** Reads from the simulator, or with a JSON or form `body` asks it to act. */
export async function call(path, body) {
  const headers = { 'content-type': 'application/json' };
  const sent = body instanceof FormData ? { body } : { headers, body: JSON.stringify(body) };
  return (await fetch(`page/${path}`, body && { method: 'POST', ...sent })).json();
}
