/** A browser asks about notifications only on a tap, which the Inbox and Settings offer. */
export default function FirstSignIn() {
  return null;
}
