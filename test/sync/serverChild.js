import { spawn } from 'node:child_process';
import { once } from 'node:events';
import readline from 'node:readline';
import { fileURLToPath } from 'node:url';

/** Starts a Node program that prints its loopback address. Gives `{ url, kill() }`. */
export const startListener = async (args, { env, fileLimitKb } = {}) => {
  // POSIX counts the limit in blocks of 512 bytes.
  const limit = `ulimit -f ${fileLimitKb ? fileLimitKb * 2 : '$(ulimit -f)'}; exec "$@"`;
  const child = spawn('sh', ['-c', limit, 'sh', process.execPath, ...args], {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const [line] = await Promise.race([once(readline.createInterface(child.stdout), 'line'), exited]);
  const [url] = /http:\/\/127\.0\.0\.1:\d+/.exec(line) ?? [];
  if (!url) throw new Error(`${args[0]} did not start`);
  const kill = () => {
    child.kill('SIGKILL');
    return exited;
  };
  return { url, kill };
};

/** `farm-data serve` in a process of its own, on a free loopback port. */
export const startServerChild = ({ dataDir, databaseUrl = '', fileLimitKb }) =>
  startListener([fileURLToPath(new URL('../../bin/farm-data.js', import.meta.url)), 'serve'], {
    env: { PORT: '0', HOST: '127.0.0.1', FARM_DATA_DIR: dataDir, DATABASE_URL: databaseUrl },
    fileLimitKb,
  });
