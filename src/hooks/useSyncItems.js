import { keepPreviousData } from '@tanstack/react-query';
import { findRow } from '../models/rows.js';
import { ITEM_KINDS, listItems, SYNC_TABLES } from '../models/syncItems.js';
import { namesIn } from '../models/recordDetail.js';
import { discard, mayPutBack, putBack } from '../services/sync/resolve.js';
import { useMe } from './useMembers.js';
import { useSyncNow } from './useSync.js';
import { useAction, useLocalQuery } from './useWorkspace.js';

const WHOLES = { recordId: 'records', workOrderId: 'workOrders', sensorId: 'sensors' };

// A photo or a time entry has no name, so it is shown by what it belongs to.
const subjectOf = async (db, row) => {
  const field = Object.keys(WHOLES).find((each) => row[each]);
  return (field && (await findRow(db, WHOLES[field], row[field]))) ?? row;
};

const withContext = async (db, me, item) => {
  const subject = await subjectOf(db, item.row);
  const { templateVersionId, assetId } = subject;
  const answers = item.keptId && [item.row.values, item.current?.values];
  return {
    ...item,
    subject,
    version: templateVersionId && (await findRow(db, 'templateVersions', templateVersionId)),
    names: await namesIn(db, [assetId, item.reason?.byMemberId, answers]),
    mayPutBack: item.kind !== 'pending' && (await mayPutBack(db, me, item)),
  };
};

/** The first `limit` items of the sync sheet, by kind, with what is needed to describe them. */
export const useSyncItems = (limit) => {
  const me = useMe();
  const read = async (db) => {
    const items = [];
    for (const kind of ITEM_KINDS) {
      for (const item of await listItems(db, kind, limit - items.length)) {
        items.push(await withContext(db, me, item));
      }
    }
    return items;
  };
  return useLocalQuery(['syncItems', limit, me.role], SYNC_TABLES, read, {
    placeholderData: keepPreviousData,
  }).data;
};

const resolve = async (workspace, { keep, item, kind }) =>
  (keep ? putBack : discard)(workspace, item ? [item] : await listItems(workspace.db, kind));

/** A mutation that puts back (`keep`) or discards one `item`, or all of a `kind`, and then syncs. */
export const useResolveItems = () => {
  const syncNow = useSyncNow();
  return useAction(resolve, {
    meta: { shownInPlace: true },
    onSuccess: () => {
      syncNow();
    },
  });
};
