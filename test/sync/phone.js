import { writeLocalValue } from '../../src/models/localValues.js';
import { openWorkspace } from '../../src/models/workspace.js';
import { signInAs } from './crew.js';
import { linkTo } from './link.js';
import mortalDriver from './mortalDriver.js';

const photoFilesOn = (api) => {
  const files = new Map();
  return {
    keep: (hash, bytes) => files.set(hash, bytes),
    has: async (hash) => files.has(hash),
    upload: (hash, mime, { url }) =>
      api.request({
        method: 'POST',
        url: url.slice(api.baseUrl.length),
        headers: { 'Content-Type': mime },
        data: files.get(hash),
      }),
  };
};

/**
 * A person's phone: the real client on real SQLite, with a clock that is wrong by `skewMs`, an app
 * that `driver` can kill, and a network that `meddle` stands in for (see link.js).
 */
const openPhone = async (server, person, { now = Date.now, deviceId } = {}) => {
  const phone = { skewMs: 0, driver: mortalDriver(), meddle: null };
  const adapter = linkTo(server.app, (deliver, config) =>
    phone.meddle ? phone.meddle(deliver, config) : deliver(),
  );
  const api = await signInAs(server, person, { now: now(), adapter });
  const ports = { api, photoFiles: photoFilesOn(api), now: () => now() + phone.skewMs };
  const { orgId, memberId } = person;
  phone.restart = async () => {
    await phone.driver.revive();
    phone.device = await openWorkspace({ orgId, memberId, driver: phone.driver, ...ports });
  };
  await phone.restart();
  if (deviceId) {
    await phone.device.db.transaction((tx) => writeLocalValue(tx, 'deviceId', deviceId));
    await phone.restart();
  }
  return phone;
};

export default openPhone;
