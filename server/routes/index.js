import authRoutes from './auth.js';
import orgRoutes from './orgs.js';
import syncRoutes from './sync.js';

// Each is a Fastify plugin whose options are `{ db, now, guards, dataDir, ... }`.
export default [authRoutes, orgRoutes, syncRoutes];
