import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'farm-data-'));
after(() => fs.rmSync(folder, { recursive: true }));

const inspect = (options) => {
  const file = path.join(folder, 'station.csv');
  fs.writeFileSync(file, 'Date,High,Low\n05/01/2024,59,50\n05/02/2024,,50\n');
  const args = ['bin/farm-data.js', 'inspect', file, '--json', ...options.split(' ')];
  return spawnSync(process.execPath, args, { encoding: 'utf8' });
};

test("inspect prints a station's days and the rows that it skips", () => {
  assert.deepEqual(JSON.parse(inspect('--unit F --date-order mdy').stdout), {
    days: [{ date: '2024-05-01', tMaxC: 15, tMinC: 10 }],
    skipped: [{ row: 3, reason: 'no_value', text: '05/02/2024' }],
  });
});

test('inspect names the option that would settle a doubt', () => {
  for (const [options, cause] of [
    ['--unit F', /row 2.*--date-order/],
    ['--date-order mdy', /--unit/],
    ['--value Rain', /no column "Rain".*"High"/],
  ]) {
    const { status, stderr } = inspect(options);
    assert.equal(status, 1);
    assert.match(stderr, cause);
  }
});
