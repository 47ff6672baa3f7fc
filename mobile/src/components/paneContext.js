import { createContext, use } from 'react';

export const PaneContext = createContext(null);

/** Null on a whole screen. In a pane or sheet beside other content, `{canGoBack}`. */
export const usePaneAround = () => use(PaneContext);

/** In a pane, the navigation of the screen that holds it. */
export const PaneHostContext = createContext(null);
