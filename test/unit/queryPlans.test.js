// Phones and browsers have a newer SQLite than Node's, and it chooses other indexes.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import sqlite from '@sqlite.org/sqlite-wasm';
import { newId } from '../../rules/ids.js';
import { openDatabase } from '../../src/models/database.js';
import { lastJob, listRecords } from '../../src/models/records.js';
import { listTimeline } from '../../src/models/seasons.js';

test('on a device’s SQLite, no list of records has to read them all', async () => {
  const engine = new (await sqlite()).oo1.DB();
  const ask = (sql, params) => engine.selectObjects(sql, params.length ? params : undefined);
  const run = async (sql, params) => {
    const steps = sql.startsWith('SELECT') ? ask(`EXPLAIN QUERY PLAN ${sql}`, params) : [];
    for (const { detail } of steps) {
      // Walking the time index ends at the first full page.
      assert.doesNotMatch(detail, /^SCAN records(?!.*(recordsByTime|recordDrafts))/, sql);
    }
    return ask(sql, params);
  };
  const db = await openDatabase({ run });
  const [id, seasonId] = [newId(), `${newId()}:upcoming`];
  const narrowings = [{ assetId: id }, { templateId: id }, { authorId: id }, { search: 'rust' }];
  for (const status of [undefined, 'submitted', 'draft', 'pending']) {
    for (const filter of [{}, ...narrowings, { seasonId }, { seasonId: 'year:2026' }]) {
      await listRecords(db, { ...filter, status }, 10);
    }
  }
  await lastJob(db, id);
  await listTimeline(db, seasonId, 10);
});
