import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// The phone's own TextDecoder knows only UTF-8, and Excel saves Windows-1252 and UTF-16.
Object.assign(globalThis, { TextDecoder });
