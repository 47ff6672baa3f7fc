import { once } from 'node:events';
import net from 'node:net';

const SERVER_ERROR = 'HTTP/1.1 500 Error\r\nconnection: close\r\ncontent-length: 0\r\n\r\n';

/**
 * A relay between one phone and the shop, whose `mode` is one of:
 * - `good`, or `down`: nothing connects;
 * - `deaf`: the server hears the phone, but its answers are lost;
 * - `silent`: nothing passes, and sockets stay open;
 * - `noSockets`: only plain HTTP passes;
 * - `failing`: a proxy answers everything new with 500.
 */
export async function openBadNetwork(shop) {
  const connections = new Set();
  let mode = 'good';

  const relay = net.createServer((phone) => {
    const server = net.connect(new URL(shop.url).port, '127.0.0.1');
    const connection = { isSocket: false, isBroken: false, cut };
    connections.add(connection);

    function cut() {
      connections.delete(connection);
      phone.destroy();
      server.destroy();
    }

    // A stream that has lost bytes never recovers. A request is reset to spare the test its timeout.
    function lose() {
      connection.isBroken = true;
      if (!connection.isSocket) cut();
    }

    phone.on('data', (bytes) => {
      connection.isSocket ||= bytes.toString('latin1').startsWith('GET /socket');
      if (mode === 'down' || (mode === 'noSockets' && connection.isSocket)) cut();
      else if (mode === 'failing') phone.end(SERVER_ERROR);
      else if (mode === 'silent' || (connection.isBroken && mode !== 'deaf')) lose();
      else server.write(bytes);
    });
    server.on('data', (bytes) => {
      if (mode === 'silent' || mode === 'deaf' || connection.isBroken) lose();
      else phone.write(bytes);
    });
    server.on('close', () => (connection.isBroken && connection.isSocket) || phone.end());
    phone.on('close', cut);
    for (const end of [phone, server]) end.setNoDelay().on('error', () => {});
  });

  const cut = () => connections.forEach((connection) => connection.cut());
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  global.afterThisTest(() => {
    relay.close();
    cut();
  });

  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    cut,
    set(next) {
      mode = next;
      if (['down', 'noSockets', 'failing'].includes(mode)) cut();
    },
  };
}
