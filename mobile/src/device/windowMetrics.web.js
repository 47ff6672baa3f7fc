const SIDES = ['top', 'right', 'bottom', 'left'];

/** The window's size and insets. Without them, `SafeAreaProvider` draws nothing until it has asked. */
export function firstWindowMetrics() {
  const probe = document.body.appendChild(document.createElement('div'));
  for (const side of SIDES) probe.style[side] = `env(safe-area-inset-${side})`;
  const found = getComputedStyle(probe);
  const insets = Object.fromEntries(SIDES.map((side) => [side, parseInt(found[side], 10) || 0]));
  probe.remove();
  return { insets, frame: { x: 0, y: 0, width: window.innerWidth, height: window.innerHeight } };
}
