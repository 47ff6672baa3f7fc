import { AppState } from 'react-native';
import { device } from './device';
import { createAppStore } from './createAppStore';

/** The one store, shared by the screens and by what runs without them. */
export const app = createAppStore(device);

// Out of sight, the app may be stopped without further notice.
AppState.addEventListener('change', (state) => state === 'background' && app.save());
