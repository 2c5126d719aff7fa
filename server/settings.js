import path from 'node:path';

/** The server's settings, from the environment. docs/hosting.md describes each. */
const readSettings = (env) => ({
  port: Number(env.PORT || 8080),
  host: env.HOST || '127.0.0.1',
  dataDir: path.resolve(env.FARM_DATA_DIR || 'data'),
  databaseUrl: env.DATABASE_URL,
  openSignUp: env.FARM_DATA_SIGN_UP?.toLowerCase() !== 'closed',
  trustProxy: env.FARM_DATA_TRUST_PROXY || false,
});

export default readSettings;
