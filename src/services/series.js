import { findRows } from '../models/rows.js';

const BATCH = 2000;

/**
 * Saves facts whose ids follow from what they describe, such as a station's days, in one transaction.
 * A stored row whose `valueKeys` are the same is left alone. Gives `{ added, changed, same }`.
 */
export const saveSeries = (workspace, table, rows, valueKeys) =>
  workspace.write(async (tx) => {
    const counts = { added: 0, changed: 0, same: 0 };
    for (let start = 0; start < rows.length; start += BATCH) {
      const batch = rows.slice(start, start + BATCH);
      const found = await findRows(
        tx,
        table,
        batch.map(({ id }) => id),
      );
      // A delete wins over any edit, so a fact that is entered again has to be restored first.
      for (const { deleted, deletionId } of found) if (deleted) await tx.restore(deletionId);
      const stored = new Map(found.map((row) => [row.id, row]));
      const outcomes = batch.map((row) => {
        const old = stored.get(row.id);
        if (!old || old.deleted) return 'added';
        return valueKeys.every((key) => old[key] === row[key]) ? 'same' : 'changed';
      });
      for (const outcome of outcomes) counts[outcome] += 1;
      await tx.save(
        table,
        batch.filter((_, i) => outcomes[i] !== 'same'),
      );
    }
    return counts;
  });
