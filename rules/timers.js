import { isManager } from './roles.js';

/** An entry longer than this is flagged. */
export const LONG_MINUTES = 16 * 60;

/** The statuses of work that is still to do. */
export const OPEN_STATUSES = ['open', 'inProgress'];

/** Whether work is still to do, and so takes a timer. */
export const isOpen = ({ status }) => OPEN_STATUSES.includes(status);

/** The statuses that a member may set by hand. `open` stands for reopening, which is a manager's. */
export const nextStatuses = (member, order) => {
  if (isOpen(order)) return ['done', 'cancelled'];
  return isManager(member) ? ['open'] : [];
};

/** The milliseconds that an entry lasted, or has run for at `now`. */
export const elapsedMs = ({ start, end }, now) =>
  Math.max(0, (end ? Date.parse(end) : now) - Date.parse(start));

/** Whether an entry is over 16 hours, which is most likely a forgotten timer. */
export const isLong = (entry, now) => Math.round(elapsedMs(entry, now) / 60_000) > LONG_MINUTES;

/** The `end` and `minutes` of an entry that stops at an instant. A clock set back gives no minus time. */
export const endingAt = ({ start }, at) => {
  const end = at < start ? start : at;
  return { end, minutes: Math.round(elapsedMs({ start, end }) / 60_000) };
};

/**
 * Leaves one of a member's running timers: each stops where the next one started.
 * Returns the entries that stop, with their endings.
 */
export const stopAllButLatest = (running) => {
  const inOrder = [...running].sort((a, b) => (a.start + a.id < b.start + b.id ? -1 : 1));
  return inOrder
    .slice(0, -1)
    .map((entry, i) => ({ ...entry, ...endingAt(entry, inOrder[i + 1].start) }));
};
