import * as messenger from './messenger.js';
import * as telegram from './telegram.js';
import * as tiktok from './tiktok.js';
import * as whatsapp from './whatsapp.js';

export const platforms = { messenger, telegram, tiktok, whatsapp };
