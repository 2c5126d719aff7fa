import { PMTiles } from 'pmtiles';
import Problem from '../../rules/problem.js';
import { PACK_LIMITS } from '../../rules/tables/imagery.js';
import { markKept } from '../models/tilePacks.js';

const REFUSALS = { 401: 'signed_out', 403: 'not_a_member', 404: 'not_found' };
// A reader holds its pack's directories, so that a tile costs one read of the file.
const readers = new Map();

/** Sends a picked PMTiles or MBTiles file to the organisation's server. */
export const uploadPack = async ({ api, orgId, packStore }, { file, onProgress }) => {
  if (file.size > PACK_LIMITS.bytes) throw new Problem('pack_too_large');
  return packStore.upload(file.source, (data) =>
    api.request({
      method: 'POST',
      url: '/tile-packs',
      params: { orgId, name: file.name.replace(/\.\w+$/, '').slice(0, 200) || 'Imagery' },
      headers: { 'Content-Type': 'application/octet-stream' },
      data,
      transformRequest: (body) => body,
      timeout: 0,
      onUploadProgress: ({ progress }) => onProgress(progress),
    }),
  );
};

/** Copies a pack to this device. It counts as kept only once it is whole. */
export const downloadPack = async ({ api, db, orgId, packStore }, { pack, onProgress }) => {
  const url = `${api.baseUrl}/tile-packs/${pack.id}?orgId=${orgId}`;
  const onBytes = (bytes) => onProgress(Math.floor((100 * bytes) / pack.bytes) / 100);
  await api.authorised(async (headers) => {
    const status = await packStore.download(pack.id, { url, headers, onBytes }).catch((error) => {
      throw new Problem(/quota|space/i.test(error.message) ? 'device_full' : 'unreachable');
    });
    if (status !== 200) throw new Problem(REFUSALS[status] ?? 'server_fault');
  });
  await db.transaction((tx) => markKept(tx, pack.id, true));
};

/** Frees a pack's space on this device. */
export const removePack = async ({ db, packStore }, id) => {
  await db.transaction((tx) => markKept(tx, id, false));
  readers.delete(id);
  await packStore.remove(id);
};

/** Deletes a pack from the server for good, and from this device. */
export const deletePack = async (workspace, id) => {
  const { api, orgId } = workspace;
  await api.request({ method: 'DELETE', url: `/tile-packs/${id}`, params: { orgId } });
  await removePack(workspace, id);
};

/** One tile of a kept pack, for the map page; null where the pack has none. */
export const readTile = async ({ packStore }, { id, z, x, y }) => {
  if (readers.get(id)?.source.packStore !== packStore) {
    const getBytes = async (offset, length) => ({ data: await packStore.read(id, offset, length) });
    readers.set(id, new PMTiles({ packStore, getKey: () => id, getBytes }));
  }
  const tile = await readers.get(id).getZxy(z, x, y);
  return tile ? packStore.forPage(new Uint8Array(tile.data)) : null;
};
