import { useSelector } from 'react-redux';
import { selectMe } from '../redux/session';

/** Whether a rule of `rules/permissions.js` allows the signed-in agent. False once they sign out. */
export const useMay = (rule, ...subject) =>
  useSelector((state) => selectMe(state) !== null && rule(selectMe(state), ...subject));
