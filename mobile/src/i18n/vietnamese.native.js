import { watched } from '../device/watched';
import * as texts from './vi';

/** In the shape of a `codeFile` that has loaded. */
export const vietnamese = { ...watched({ code: texts }), load: async () => {} };
