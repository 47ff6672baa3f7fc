/**
 * Each shortcut's keys as tinykeys names them, and as they are shown. Letters go by their place on
 * the keyboard, so they work under a Thai or Khmer layout too. A key with Alt, Ctrl or ⌘ also works
 * while typing.
 */
export const shortcutKeys = {
  next: { KeyJ: 'J', 'Alt+ArrowDown': 'Alt ↓' },
  previous: { KeyK: 'K', 'Alt+ArrowUp': 'Alt ↑' },
  search: { '/': '/', 'Shift+/': '/' },
  reply: { KeyR: 'R' },
  note: { KeyN: 'N' },
  assign: { KeyA: 'A' },
  close: { KeyE: 'E' },
  sendAndClose: { '$mod+Enter': 'Ctrl / ⌘ Enter' },
  leaveField: { Escape: 'Esc' },
  help: { 'Shift+?': '?' },
};
