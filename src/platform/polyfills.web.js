import { config } from 'zod';

// The content security policy forbids the `new Function` with which zod would compile schemas.
config({ jitless: true });
