/** Calls `listener` with each storage key that another tab writes or removes. */
export function onOtherTabWrite(listener) {
  const onStorage = ({ key }) => key && listener(key);
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
