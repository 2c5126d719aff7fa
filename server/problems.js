import Problem from '../rules/problem.js';

/** Every refusal that the API gives: its code, status and English message. */
const CATALOGUE = {
  bad_request: [400, 'The request could not be read.'],
  wrong_credentials: [401, 'The email or password is wrong.'],
  signed_out: [401, 'Sign in again.'],
  not_a_member: [403, 'You are not an active member of this organisation.'],
  not_allowed: [403, 'Your role does not allow this.'],
  sign_up_closed: [403, 'This server takes new accounts by invite code only.'],
  not_the_author: [403, 'A row names its own author, and that never changes.'],
  version_is_fixed: [403, 'A published version never changes.'],
  not_found: [404, 'There is nothing at this address.'],
  email_taken: [409, 'An account with this email already exists.'],
  already_a_member: [409, 'You already belong to this organisation.'],
  last_admin: [409, 'An organisation needs at least one active admin.'],
  server_restored: [409, 'The server was restored from a backup. Pull before pushing.'],
  too_large: [413, 'The request is larger than this server accepts.'],
  invalid: [422, 'Some fields are not valid.'],
  bad_invite: [422, 'This invite code is wrong, used or expired.'],
  too_many_attempts: [429, 'Too many attempts. Wait a minute and try again.'],
  server_fault: [500, 'The server failed. Nothing was changed.'],
  disk_full: [507, "The server's disk is full. Nothing was changed."],
};

// SQLite, the file system and PostgreSQL each have their own word for it.
const DISK_FULL = ['SQLITE_FULL', 'ENOSPC', 'EDQUOT', 'EFBIG', '53100'];

// Enough to act on, without a reply that grows with the request.
export const MOST_FIELDS = 20;

const codeOf = (error) => {
  if (error instanceof Problem) return error.code;
  if (DISK_FULL.includes(error.code)) return 'disk_full';
  if (error.statusCode === 413) return 'too_large';
  if (error.statusCode === 404) return 'not_found';
  return error.statusCode < 500 ? 'bad_request' : 'server_fault';
};

/** Any error as `{ status, code, message, ...details }`. A rule's own problem is a 422. */
export const describeError = (error) => {
  const code = codeOf(error);
  const [status, message] = CATALOGUE[code] ?? [422, code.replaceAll('_', ' ')];
  return { ...(error instanceof Problem && error.details), status, code, message };
};

/** Parses input with a zod schema, or throws a 422 that holds a message per field, and their `count`. */
export const parseInput = (schema, input) => {
  const { success, data, error } = schema.safeParse(input ?? {});
  if (success) return data;
  const fields = Object.fromEntries(
    error.issues.slice(0, MOST_FIELDS).map(({ path, message }) => [path.join('.'), message]),
  );
  throw new Problem('invalid', { fields, count: error.issues.length });
};
