import { newId } from '../../rules/ids.js';
import { storeRows } from '../../src/models/rows.js';
import { openWorkspace } from '../../src/models/workspace.js';
import sqliteDriver from '../../src/platform/database.node.js';

/** A workspace on an in-memory database with an organisation and one member, and no server. */
const localWorkspace = async ({ role = 'admin', unitSystem = 'metric', ...options } = {}) => {
  const [orgId, memberId] = [newId(), newId()];
  const workspace = await openWorkspace({ driver: sqliteDriver(), orgId, memberId, ...options });
  const at = new Date(workspace.now()).toISOString();
  const shared = { orgId, updatedAt: at, deviceId: 'server', deleted: false };
  const organisation = { ...shared, id: orgId, name: 'North Acres', unitSystem, createdAt: at };
  const member = {
    ...shared,
    id: memberId,
    userId: newId(),
    displayName: role,
    role,
    active: true,
  };
  await workspace.db.transaction(async (tx) => {
    await storeRows(tx, 'organisations', JSON.stringify([organisation]));
    await storeRows(tx, 'members', JSON.stringify([member]));
  });
  return workspace;
};

export default localWorkspace;
