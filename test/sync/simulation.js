import { idFrom } from '../../rules/ids.js';
import Problem from '../../rules/problem.js';
import { changeMember } from '../../server/store/members.js';
import { startNewEpoch } from '../../server/sync/cursor.js';
import { findRow } from '../../src/models/rows.js';
import { ITEM_KINDS, listItems } from '../../src/models/syncItems.js';
import { discard, putBack } from '../../src/services/sync/resolve.js';
import { syncOnce } from '../../src/services/sync/sync.js';
import { seededRandom } from '../../demo/random.js';
import { startServer } from '../support/server.js';
import { seedCrew, snapshotOrg } from './crew.js';
import EDITS from './edits.js';
import { fieldRow, FORM } from './farm.js';
import { noAnswer, timedOut } from './link.js';
import openPhone from './phone.js';
import { judge, markOf } from './verdict.js';

const STEPS = 200;
const DAY_MS = 86_400_000;
const SKEWS = [0, 0, 0, 3000, -60_000, DAY_MS, -DAY_MS, 400 * DAY_MS, -400 * DAY_MS];
const RUNS_PER_SERVER = 20;

const diceFor = (seed) => {
  const random = seededRandom(seed);
  let count = 0;
  const next = () => {
    count += 1;
    return count;
  };
  return {
    upTo: (limit) => Math.floor(random() * limit),
    chance: (share) => random() < share,
    pick: (list) => list[Math.floor(random() * list.length)],
    newId: () => idFrom(seed, next()),
    mark: () => `mark ${next()}`,
  };
};

const plant = ({ device }, { newId }) =>
  device.write(async (tx) => {
    const farm = await tx.save('assets', { id: newId(), level: 'farm', name: 'Home' });
    await tx.save('assets', { id: newId(), ...fieldRow(farm.id, 'North') });
    const { id: templateId } = await tx.save('templates', { id: newId(), ...FORM });
    const publishedAt = new Date(device.now()).toISOString();
    await tx.save('templateVersions', {
      id: newId(),
      ...FORM,
      templateId,
      version: 1,
      publishedAt,
    });
  });

const edit = async ({ dice, history, crew }, phone) => {
  const { device } = phone;
  const made = [];
  const wrote = (table, row, over) => made.push({ table, row, over, phone });
  await device.write(async (tx) => {
    const me = await findRow(tx, 'members', device.memberId);
    const memberIds = crew.map(({ memberId }) => memberId);
    await dice.pick(EDITS)(tx, { ...dice, device, me, memberIds, wrote });
  });
  history.writes.push(...made);
  // Someone who saw an edit and replaced it has not lost it.
  for (const { over } of made) if (over) history.givenUp.add(markOf(over));
};

const resolve = async ({ dice, history }, { device }) => {
  const item = dice.pick(await listItems(device.db, dice.pick(ITEM_KINDS.slice(0, -1))));
  if (!item) return;
  const isKept = dice.chance(0.7);
  await (isKept ? putBack : discard)(device, [item]);
  const replaced = isKept ? item.keptId && item.current : item.row;
  if (replaced) history.givenUp.add(markOf(replaced));
};

const badNetwork = (run, phone) => async (deliver) => {
  const { dice, late } = run;
  if (dice.chance(0.08)) throw dice.pick([noAnswer, timedOut])();
  if (dice.chance(0.1)) late.push(deliver);
  const reply = await deliver();
  if (dice.chance(0.15)) await Promise.allSettled([edit(run, phone)]);
  if (dice.chance(0.12)) throw noAnswer();
  return reply;
};

const changeRole = ({ server, crew, dice, clock }) => {
  const { orgId, memberId } = dice.pick(crew.slice(1));
  const change = dice.chance(0.6)
    ? { role: dice.pick(['manager', 'worker']) }
    : { active: dice.chance(0.5) };
  return changeMember(server.app.db, { orgId, memberId, ...change }, clock.time);
};

const backUpOrRestore = async (run) => {
  const { db } = run.server.app;
  if (run.restore) {
    await run.restore();
    await startNewEpoch(db, run.clock.time);
  }
  run.restore = run.restore ? null : await snapshotOrg(db, run.orgId);
};

const sync = (run, phone) => syncOnce(phone.device);
const repeatOldRequest = ({ late }) => Promise.allSettled([late.shift()?.()]);
const resetClock = ({ dice }, phone) => Object.assign(phone, { skewMs: dice.pick(SKEWS) });

const MOVES = [
  [edit, 50],
  [sync, 32],
  [resolve, 8],
  [repeatOldRequest, 4],
  [resetClock, 3],
  [changeRole, 2],
  [backUpOrRestore, 1],
].flatMap(([move, weight]) => Array(weight).fill(move));

const takeStep = async (run) => {
  const { dice, phones, clock } = run;
  const phone = dice.pick(phones);
  clock.time += dice.pick([0, 1, 1000, 600_000]);
  if (dice.chance(0.12)) phone.driver.killAfter(dice.upTo(dice.pick([10, 60])));
  try {
    await dice.pick(MOVES)(run, phone);
  } catch (error) {
    const isExpected = ['killed', 'unreachable', 'timeout', 'not_a_member'].includes(error.code);
    if (!isExpected) throw error instanceof Problem ? new Error(JSON.stringify(error)) : error;
  }
  await (phone.driver.isDead() ? phone.restart() : phone.driver.revive());
};

const simulate = async (server, clock, seed) => {
  const dice = diceFor(seed);
  const { db } = server.app;
  const crew = await seedCrew(db, ['manager', 'worker', 'worker'], clock.time);
  const [{ orgId }] = crew;
  const history = { writes: [], givenUp: new Set() };
  const run = { server, clock, dice, crew, orgId, history, phones: [], late: [] };
  // The admin and one worker have two devices each.
  for (const person of [...crew, crew[0], crew[2]]) {
    const phone = await openPhone(server, person, {
      now: () => clock.time,
      deviceId: dice.newId(),
    });
    if (!run.phones.length) await plant(phone, dice);
    await syncOnce(phone.device);
    run.phones.push(Object.assign(resetClock(run, phone), { meddle: badNetwork(run, phone) }));
  }
  for (let step = 0; step < STEPS; step += 1) await takeStep(run);

  for (const { memberId } of crew) {
    await changeMember(db, { orgId, memberId, active: true }, clock.time);
  }
  for (const phone of run.phones) phone.meddle = null;
  for (let round = 0; round < 4; round += 1) {
    for (const { device } of run.phones) await syncOnce(device);
  }
  await judge(run);
  for (const { device } of run.phones) await device.db.close();
  return history.writes.length;
};

/**
 * Runs the real client and server through random edits, wrong clocks, lost and repeated requests,
 * kills, role changes and restores. Gives `{ seed, edits }` or `{ seed, error }` for each seed.
 */
export default async function* simulateSeeds(firstSeed, runs) {
  for (let done = 0; done < runs; done += RUNS_PER_SERVER) {
    const clock = { time: Date.parse('2026-05-01T06:00:00Z') };
    const server = await startServer({ now: () => clock.time });
    try {
      for (let i = done; i < Math.min(runs, done + RUNS_PER_SERVER); i += 1) {
        const seed = firstSeed + i;
        yield await simulate(server, clock, seed).then(
          (edits) => ({ seed, edits }),
          (error) => ({ seed, error }),
        );
      }
    } finally {
      await server.close();
    }
  }
}
