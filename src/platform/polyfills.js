// What Hermes lacks. The entry imports this before anything else.
import 'react-native-get-random-values';
import { TextDecoder } from '@exodus/bytes/encoding.js';
import { config } from 'zod';

globalThis.TextDecoder ??= TextDecoder;

// zod would otherwise compile each schema with `new Function`, which Hermes does slowly.
config({ jitless: true });
