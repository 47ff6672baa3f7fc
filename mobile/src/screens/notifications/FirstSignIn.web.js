/** A browser asks about notifications only on a tap, which Settings offers. */
export default function FirstSignIn() {
  return null;
}
