/** Safari plays Ogg only from 18.4. */
export const playsOgg = () => new Audio().canPlayType('audio/ogg; codecs=opus') !== '';
