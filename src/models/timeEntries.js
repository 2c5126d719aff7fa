/** A member's running timers, newest first, with the work's `title`. Sync leaves one at most. */
export const runningTimers = (reader, memberId) =>
  reader.all(
    `SELECT e.id, e.workOrderId, e.start, w.title
     FROM timeEntries e LEFT JOIN workOrders w ON w.id = e.workOrderId
     WHERE e.memberId = ? AND e."end" IS NULL AND e.deleted = 0 ORDER BY e.start DESC`,
    [memberId],
  );

/** The time on a work order, newest first, with each entry's `memberName` and `equipmentName`. */
export const listTimeEntries = (reader, workOrderId) =>
  reader.all(
    `SELECT e.id, e.workOrderId, e.memberId, e.equipmentId, e.start, e."end", e.minutes,
       m.displayName AS memberName, q.name AS equipmentName
     FROM timeEntries e LEFT JOIN members m ON m.id = e.memberId
     LEFT JOIN equipment q ON q.id = e.equipmentId
     WHERE e.workOrderId = ? AND e.deleted = 0 ORDER BY e.start DESC`,
    [workOrderId],
  );
