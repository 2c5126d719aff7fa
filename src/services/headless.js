// The app without screens, in Node: for the demo, tests and benchmarks.
import { createApi } from '../api/client.js';
import { openWorkspace } from '../models/workspace.js';
import sqliteDriver from '../platform/database.node.js';
import { syncOnce } from './sync/sync.js';

/** The app's real client, with its refresh token in memory. */
export const clientOf = (baseUrl, options) => {
  let token;
  const write = async (next) => {
    token = next;
  };
  const tokenStore = { headers: {}, read: async () => token, write, clear: write };
  return createApi({ baseUrl, tokenStore, ...options });
};

/** A member's synced workspace, in memory unless given a `driver`, with `sync()`. */
export const openHeadless = async ({ api, orgId, memberId }, ports) => {
  const device = await openWorkspace({ api, orgId, memberId, driver: sqliteDriver(), ...ports });
  device.sync = () => syncOnce(device);
  await device.sync();
  return device;
};
