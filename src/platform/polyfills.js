// What Hermes lacks. The entry imports this before anything else.
import 'react-native-get-random-values';
import './textDecoder.js';
import { config } from 'zod';

// zod would otherwise compile each schema with `new Function`, which Hermes does slowly.
config({ jitless: true });
