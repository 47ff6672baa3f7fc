import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { text } from 'node:stream/consumers';

const NAMES_FILES = /^\/app\/(?!_expo|assets|.*\.(png|ico)$)/;

/**
 * The shop's server behind an address of its own, where `upgrade()` acts out the next release: the
 * page and the service worker name other scripts, the old ones are gone, and every socket drops.
 */
export async function withReleases(shop) {
  const { hostname: host, port } = new URL(shop.url);
  const [, built] = /name="release" content="(\w+)"/.exec(await (await fetch(shop.url)).text());
  const sockets = new Set();
  let number = 1;
  const scripts = () => (number === 1 ? '/_expo/static/' : `/_expo/${number}/`);

  const proxy = http.createServer((request, response) => {
    const { method, url } = request;
    if (url.includes('/_expo/') && !url.includes(scripts())) return response.writeHead(404).end();
    const path = url.replace(scripts(), '/_expo/static/');
    const isRewritten = NAMES_FILES.test(url);
    const headers = { ...request.headers, ...(isRewritten && { 'accept-encoding': 'identity' }) };
    const call = http.request({ host, port, method, path, headers }, async (answer) => {
      if (!isRewritten) return answer.pipe(response.writeHead(answer.statusCode, answer.headers));
      const body = (await text(answer))
        .replaceAll(built, number)
        .replaceAll('/_expo/static/', scripts());
      const length = { 'content-length': Buffer.byteLength(body) };
      response.writeHead(answer.statusCode, { ...answer.headers, ...length }).end(body);
    });
    request.pipe(call.on('error', () => response.destroy()));
  });

  proxy.on('upgrade', ({ url, headers }, socket) => {
    const server = net.connect(port, host);
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    server.write(`GET ${url} HTTP/1.1\r\n${lines.join('')}\r\n`);
    for (const end of [socket, server]) sockets.add(end.on('error', () => {}));
    socket.pipe(server).pipe(socket);
  });

  const dropSockets = () => sockets.forEach((socket) => socket.destroy());
  await once(proxy.listen(0, host), 'listening');
  return {
    url: `http://${host}:${proxy.address().port}`,

    upgrade() {
      number += 1;
      dropSockets();
    },

    close() {
      dropSockets();
      proxy.closeAllConnections();
      proxy.close();
    },
  };
}
