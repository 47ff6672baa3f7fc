import { codeFile } from '../device/codeFile';

export const vietnamese = codeFile(() => import('./vi'));
