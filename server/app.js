import cookie from '@fastify/cookie';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import staticFiles from '@fastify/static';
import Fastify from 'fastify';
import Problem from '../rules/problem.js';
import createGuards from './guards.js';
import { describeError } from './problems.js';
import routes from './routes/index.js';
import { openStore } from './store/open.js';

const WEB_DIR = new URL('../web/dist', import.meta.url);
// react-native-web fills empty style elements through the CSSOM. This is the hash of an empty one.
const EMPTY_STYLE = "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='";

const POLICY = {
  defaultSrc: ["'none'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  styleSrc: ["'self'", EMPTY_STYLE],
  imgSrc: ["'self'", 'data:', 'blob:'],
  fontSrc: ["'self'"],
  connectSrc: ["'self'"],
  workerSrc: ["'self'"],
  frameSrc: ["'self'"],
  manifestSrc: ["'self'"],
  frameAncestors: ["'self'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
};

const refuse = (error, request, reply) => {
  const problem = describeError(error);
  if (problem.status >= 500) request.log.error(error);
  return reply.code(problem.status).send(problem);
};

/** Builds the server on its database, ready to listen. Closing it closes the database. */
const createServer = async ({
  trustProxy,
  logger = false,
  now = Date.now,
  openSignUp = true,
  attemptsPerMinute = 10,
  ...storage
}) => {
  const db = await openStore(storage);
  const app = Fastify({
    logger,
    trustProxy,
    bodyLimit: 64 * 1024,
    forceCloseConnections: true,
    frameworkErrors: refuse,
  });
  app.decorate('db', db);
  app.decorateRequest('caller', null);
  app.decorateRequest('member', null);
  app.addHook('onClose', () => db.destroy());

  app.setErrorHandler(refuse);
  app.setNotFoundHandler(() => {
    throw new Problem('not_found');
  });

  await app.register(helmet, { contentSecurityPolicy: { useDefaults: false, directives: POLICY } });
  await app.register(cookie);
  await app.register(rateLimit, { global: false });
  await app.register(staticFiles, { root: WEB_DIR, preCompressed: true, suppressWarning: true });

  const guards = createGuards({ db, now });
  const options = { db, now, guards, openSignUp, attemptsPerMinute, dataDir: storage.dataDir };
  await app.register(async (api) => {
    // Otherwise iOS keeps replies on disk, where they outlast a sign-out.
    api.addHook('onRequest', (request, reply, done) => {
      reply.header('cache-control', 'no-store');
      done();
    });
    api.get('/health', async () => ({ ok: true }));
    for (const plugin of routes) await api.register(plugin, options);
  });
  return app;
};

export default createServer;
