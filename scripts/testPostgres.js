// Runs the server and sync tests on a throwaway PostgreSQL, which listens only on its own socket.
import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { ROOT } from './run.js';

const DEBIAN = '/usr/lib/postgresql';
const debianFolders = fs.existsSync(DEBIAN)
  ? fs.readdirSync(DEBIAN).map((version) => `${DEBIAN}/${version}/bin`)
  : [];
const bin = [...process.env.PATH.split(path.delimiter), ...debianFolders].find((folder) =>
  fs.existsSync(path.join(folder, 'initdb')),
);

if (!bin) {
  console.error('PostgreSQL is not installed: put the folder that holds initdb on PATH.');
  process.exit(1);
}

// PostgreSQL refuses to run as root.
const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
const owner = process.getuid() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : {};
const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'farm-data-pg-'));
if (owner.uid) fs.chownSync(folder, owner.uid, owner.gid);
const postgres = (program, args) =>
  execFileSync(path.join(bin, program), ['-D', `${folder}/data`, ...args], {
    ...owner,
    cwd: folder,
  });

try {
  postgres('initdb', ['-U', 'farm', '-A', 'trust', '-E', 'UTF8', '--no-sync']);
  postgres('pg_ctl', ['-l', `${folder}/log`, '-o', `-k ${folder} -h '' -N 300`, '-w', 'start']);
  const tests = fs
    .readdirSync(path.join(ROOT, 'test/server'))
    .filter((file) => file.endsWith('.test.js'));
  process.exitCode =
    spawnSync(
      'node',
      ['--test', '--test-reporter=spec', ...tests.map((file) => `test/server/${file}`)],
      {
        cwd: ROOT,
        stdio: 'inherit',
        env: {
          ...process.env,
          TEST_DATABASE_URL: `postgres://farm@localhost/postgres?host=${folder}`,
        },
      },
    ).status ?? 1;
} finally {
  if (fs.existsSync(`${folder}/data/postmaster.pid`))
    postgres('pg_ctl', ['-m', 'immediate', 'stop']);
  fs.rmSync(folder, { recursive: true });
}
