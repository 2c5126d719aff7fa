import createServer from '../../server/app.js';
import readSettings from '../../server/settings.js';

/** Starts the server, prints its address, and closes it cleanly on a signal. */
export const listen = async ({ port, host, ...settings }) => {
  const app = await createServer({ ...settings, logger: { level: 'error' } });
  const address = await app.listen({ port, host }).catch(async (error) => {
    await app.close();
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is in use. Set PORT to another.`);
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());
  console.log(`Farm Data is at ${address}, with its data in ${settings.dataDir}`);
  return { app, address };
};

export default () => listen(readSettings(process.env));
