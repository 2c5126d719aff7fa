import { TextDecoder } from '@exodus/bytes/encoding.js';

globalThis.TextDecoder ??= TextDecoder;
