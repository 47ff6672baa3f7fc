/**
 * Wraps `read(db, values)` for a row that a burst of requests all want. Those who ask while it is
 * being read share the next reading, so nobody gets one that began before they asked.
 */
export function sharedRead(read) {
  const byDatabase = new WeakMap();

  return (db, values) => {
    const readings = byDatabase.get(db) ?? byDatabase.set(db, new Map()).get(db);
    const key = JSON.stringify(values);

    function start() {
      const reading = { row: read(db, values), next: null };
      function end() {
        if (!reading.next) readings.delete(key);
      }
      reading.row.then(end, end);
      readings.set(key, reading);
      return reading.row;
    }

    const running = readings.get(key);
    if (!running) return start();
    return (running.next ??= running.row.then(start, start));
  };
}
