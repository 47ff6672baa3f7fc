/** A browser has no maps of its own, so this is a plain link; nothing is fetched until it is followed. */
export const mapAddress = ({ latitude, longitude }) =>
  `https://www.openstreetmap.org/?mlat=${latitude}&mlon=${longitude}#map=17/${latitude}/${longitude}`;
