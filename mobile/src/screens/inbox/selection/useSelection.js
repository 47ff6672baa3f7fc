import { useCallback, useState } from 'react';

const byId = (chats) => Object.fromEntries(chats.map((chat) => [chat.id, chat]));

/**
 * `selected` is null until selecting starts, then the chosen rows by id. Each is kept as it was when
 * chosen, so that a message or an owner that comes afterwards is not taken as seen.
 */
export function useSelection() {
  const [selected, setSelected] = useState(null);
  const select = useCallback((chats) => setSelected(chats && byId(chats)), []);
  const toggle = useCallback(
    (chat) =>
      setSelected((before) => {
        const { [chat.id]: was, ...others } = before ?? {};
        return was ? others : { ...others, [chat.id]: chat };
      }),
    [],
  );
  return { selected, select, toggle };
}
