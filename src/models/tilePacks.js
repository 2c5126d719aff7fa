import { readLocalValue, writeLocalValue } from './localValues.js';
import { selectRows } from './rows.js';

export const PACK_TABLES = ['tilePacks', 'localValues:keptPacks'];

/** The ids of the packs whose files are whole on this device. */
export const keptIds = async (reader) => (await readLocalValue(reader, 'keptPacks')) ?? [];

/** The server's packs, and any that it has dropped but this device has, each saying if it is `kept`. */
export const listPacks = async (reader) => {
  const kept = await keptIds(reader);
  return (await selectRows(reader, 'tilePacks', 'SELECT * FROM tilePacks ORDER BY name'))
    .map((pack) => ({ ...pack, kept: kept.includes(pack.id) }))
    .filter((pack) => pack.kept || !pack.deleted);
};

/** Notes whether a pack's file is whole on this device. */
export const markKept = async (tx, id, kept) => {
  const others = (await keptIds(tx)).filter((other) => other !== id);
  await writeLocalValue(tx, 'keptPacks', kept ? [...others, id] : others);
};
