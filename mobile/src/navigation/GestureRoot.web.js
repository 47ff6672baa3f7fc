/** The web app has no gestures, so its bundle leaves the library out. */
export default function GestureRoot({ children }) {
  return children;
}
