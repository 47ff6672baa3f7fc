const CATCH_UP_BATCH = 500;

/**
 * One socket, from its `auth` frame to its end. `onFrames(frames, isCatchUp)` gets what it brings,
 * and `onEnd(closeCode)` is called once if it closes or falls silent, but not after `close()`.
 */
export function openSocket(device, auth, { onFrames, onEnd }) {
  const { connectMs, answerMs } = device.timings;
  const { standby } = device;
  const socket = device.openSocket(`${device.serverUrl().replace(/^http/, 'ws')}/socket`);
  const asked = new Map();
  const missed = [];
  let silenceMs = connectMs;
  let watchdog = standby.setTimeout(end, silenceMs);
  let readyAt = null;
  let isClosed = false;

  const write = (type, data) => socket.send(JSON.stringify({ type, data }));

  function send(type, data) {
    const isOpen = readyAt !== null && !isClosed && socket.readyState === 1;
    if (isOpen) write(type, data);
    return isOpen;
  }

  function expectFrameWithin(ms) {
    standby.clearTimeout(watchdog);
    watchdog = standby.setTimeout(end, ms);
  }

  function close() {
    isClosed = true;
    standby.clearTimeout(watchdog);
    for (const answer of asked.values()) answer(null);
    socket.close();
  }

  function end(code) {
    if (isClosed) return;
    close();
    onFrames(missed.splice(0), true);
    onEnd(code);
  }

  function hear(frame) {
    const { type, data } = frame;
    if (type === 'ready') {
      onFrames(missed.splice(0), true);
      readyAt = Date.now();
    }
    if (isClosed) return;
    if (data?.heartbeatMs) silenceMs = 2 * data.heartbeatMs + answerMs;
    expectFrameWithin(silenceMs);
    if (type === 'ready' && standby.isOn()) probe();

    if (type === 'heartbeat') return;
    if ((type === 'message.ack' || type === 'error') && data.clientId)
      asked.get(data.clientId)?.(frame);
    else if (readyAt !== null) onFrames([frame], false);
    else if (missed.push(frame) === CATCH_UP_BATCH) onFrames(missed.splice(0), true);
  }

  /** Ends the socket unless the server soon shows that it still carries data. Sets its pace too. */
  function probe() {
    if (send('heartbeat', { slow: standby.isOn() })) expectFrameWithin(answerMs);
  }

  /** The frame that answers this one's `clientId`, or null if none comes in time. */
  function ask(type, data) {
    return new Promise((resolve) => {
      const timer = setTimeout(() => {
        answer(null);
        probe();
      }, answerMs);
      function answer(frame) {
        clearTimeout(timer);
        asked.delete(data.clientId);
        resolve(frame);
      }
      asked.set(data.clientId, answer);
      if (!send(type, data)) answer(null);
    });
  }

  socket.onopen = () => isClosed || write('auth', auth);
  socket.onmessage = ({ data }) => isClosed || hear(JSON.parse(data));
  // A close always follows an error.
  socket.onerror = () => {};
  socket.onclose = ({ code }) => end(code);

  return { send, ask, probe, close, readyAt: () => readyAt };
}
