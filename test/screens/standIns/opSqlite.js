import sqliteDriver from '../../../src/platform/database.node.js';
import { DocumentDirectoryPath } from './files.js';

/** op-sqlite's interface on real SQLite files, so that data outlives a restart of the app. */
export const openAsync = async ({ name }) => {
  const driver = sqliteDriver(`${DocumentDirectoryPath}/${name}`);
  return {
    execute: async (sql, params = []) => ({ rows: await driver.run(sql, params) }),
    closeAsync: driver.close,
  };
};
