export const element = (tag, properties) => Object.assign(document.createElement(tag), properties);

/** Reads from the simulator, or with a `body` asks it to act. */
export async function call(path, body) {
  const post = { method: 'POST', headers: { 'content-type': 'application/json' } };
  return (await fetch(`page/${path}`, body && { ...post, body: JSON.stringify(body) })).json();
}
