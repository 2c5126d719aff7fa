import authRoutes from './auth.js';
import orgRoutes from './orgs.js';
import photoRoutes from './photos.js';
import syncRoutes from './sync.js';
import tilePackRoutes from './tilePacks.js';
import weatherRoutes from './weather.js';

// Each is a Fastify plugin whose options are `{ db, now, guards, dataDir, ... }`.
export default [authRoutes, orgRoutes, syncRoutes, photoRoutes, weatherRoutes, tilePackRoutes];
