import { addStarters } from '../src/services/starters.js';
import mapLand from './land.js';
import signUpCrew from './people.js';
import { seededRandom } from './random.js';
import recordSeason from './season.js';
import recordWeather from './weather.js';
import planWork from './work.js';

/** The largest demo that can be asked for. */
export const MOST = { records: 200_000, fields: 10_000 };

const DAY_MS = 86_400_000;

/**
 * Makes an organisation with a made-up farm on the server at `url`. Each person's work is saved on
 * a device of their own and synced. Gives a `{ role, email, password }` for each role.
 */
export const fillDemo = async (url, { records = 400, fields = 24, onProgress = () => {} } = {}) => {
  const { devices, signIns } = await signUpCrew(url);
  const { admin, manager } = devices;
  const syncAll = async () => {
    for (const device of Object.values(devices)) await device.sync();
  };
  const random = seededRandom(1);
  const midnight = new Date().setHours(0, 0, 0, 0);
  const demo = {
    devices,
    onProgress,
    /** A made-up figure in a range. */
    between: (low, high, decimals = 0) => Number((low + random() * (high - low)).toFixed(decimals)),
    /** One of a list. */
    pick: (list) => list[Math.floor(random() * list.length)],
    /** The instant at an hour of an earlier day, so that the season is under way on any date. */
    ago: (days, hour = 12) => new Date(midnight - days * DAY_MS + hour * 3_600_000).toISOString(),
  };

  demo.forms = await addStarters(admin);
  await admin.sync();
  Object.assign(demo, await mapLand(demo, fields));
  await recordWeather(demo);
  await syncAll();
  demo.machines = await planWork(demo, syncAll);
  await recordSeason(demo, records);
  // The others' devices are thrown away, so they need not hear of what is sent after theirs.
  for (const device of [manager, devices.worker]) await device.sync();
  for (const { db } of Object.values(devices)) await db.close();
  return signIns;
};
