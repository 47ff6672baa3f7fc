/** A phone asks at its first sign-in. */
export default function NotificationOffer() {
  return null;
}
