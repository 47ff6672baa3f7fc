/** A phone app is installed already. */
export default function InstallCard() {
  return null;
}
