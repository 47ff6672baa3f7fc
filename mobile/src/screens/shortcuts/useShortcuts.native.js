/** React Native reports no keys outside a text box. */
export function useShortcuts() {}

export const hasShortcuts = false;
