import { createContext, use } from 'react';
import { colors, tones } from '../../theme/tokens';

/** By direction: the bubble's `fill`, an `inset` within it, and keys of `colors` for what is on them. */
export const palettes = {
  in: {
    fill: colors.incoming,
    inset: colors.composerField,
    color: 'text',
    softColor: 'soft',
    strong: 'accent',
    onStrong: 'onAccent',
  },
  out: {
    fill: colors.accent,
    inset: tones.cyan.text,
    color: 'onAccent',
    softColor: 'onAccent',
    strong: 'onAccent',
    onStrong: 'accent',
  },
};

export const BubbleContext = createContext({ palette: palettes.in });

/** `{message, palette, onLongPress}`. A part that takes presses must pass the long one on. */
export const useBubble = () => use(BubbleContext);

/** Holds a function that shows the file with `{key}` in the viewer; a video needs its `address`. */
export const OpenViewerContext = createContext();
