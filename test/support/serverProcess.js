// Runs the test server as a child process, until its parent goes.
import { startServer } from './server.js';

const server = await startServer();
process.send(server.url);
process.once('disconnect', server.close);
