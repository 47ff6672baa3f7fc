// A browser's own elements take the same props, and draw a fixed picture for a fraction of the work.
export const [Circle, Path, Svg] = ['circle', 'path', 'svg'];
