/** A phone app is updated by the system. */
export default function UpdateNotice() {
  return null;
}
