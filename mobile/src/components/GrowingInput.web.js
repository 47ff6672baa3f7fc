import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { TextInput } from 'react-native';

// Safari ends composing before the Enter that confirms it, and marks that key only by this code.
const INPUT_METHOD_KEY = 229;

// A screen's keyboard has none of these, and no Shift+Return for a new line.
const HARDWARE_KEY = /^(Tab|Escape|Arrow)/;
let hasKeyboard = false;
document.addEventListener('keydown', ({ key }) => (hasKeyboard ||= HARDWARE_KEY.test(key)), true);

const isScreenKeyboard = ({ ctrlKey, metaKey }) =>
  !hasKeyboard && !ctrlKey && !metaKey && matchMedia('(pointer: coarse)').matches;

/** A text box that grows with its text. `onKey(key)` returns true for a key that it has used. */
export default function GrowingInput({ ref, onKey, ...input }) {
  const box = useRef(null);
  useImperativeHandle(ref, () => box.current, []);

  function fit() {
    const { style, parentElement: frame } = box.current;
    // An empty box would otherwise grow to fit its placeholder.
    if (!input.value) return void (style.height = 'auto');
    // Were the frame to shrink for the measuring, a list above it would lose its place.
    frame.style.minHeight = `${frame.offsetHeight}px`;
    style.height = 'auto';
    style.height = `${box.current.scrollHeight}px`;
    frame.style.minHeight = '';
  }
  useLayoutEffect(fit, [input.value]);

  function press(event) {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent;
    if (shiftKey || isComposing || keyCode === INPUT_METHOD_KEY) return;
    if (key === 'Enter' && isScreenKeyboard(event.nativeEvent)) return;
    if (onKey(key)) event.preventDefault();
  }

  return <TextInput {...input} ref={box} multiline rows={1} onKeyPress={press} onLayout={fit} />;
}
