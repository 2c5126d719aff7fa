import crypto from 'node:crypto';
import { promisify } from 'node:util';

const scrypt = promisify(crypto.scrypt);
// One of OWASP's equal-strength scrypt settings, light on memory (32 MiB).
const COST = { N: 2 ** 15, r: 8, p: 3 };

const derive = (password, salt, cost) =>
  scrypt(password.normalize('NFKC'), salt, 32, { ...cost, maxmem: 2 ** 27 });

/** A salted hash that carries its own cost. */
export const hashPassword = async (password) => {
  const salt = crypto.randomBytes(16).toString('hex');
  const hash = await derive(password, salt, COST);
  return ['scrypt', COST.N, COST.r, COST.p, salt, hash.toString('hex')].join(':');
};

/** Whether the password is the hashed one. With no hash it takes as long and says no. */
export const checkPassword = async (password, stored) => {
  if (!stored) return hashPassword(password).then(() => false);
  const [, N, r, p, salt, hash] = stored.split(':');
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return crypto.timingSafeEqual(derived, Buffer.from(hash, 'hex'));
};

/** A random bearer token. */
export const newToken = () => crypto.randomBytes(32).toString('base64url');

/** The token that always follows from a secret and another token. */
export const tokenFrom = (secret, token) =>
  crypto.createHmac('sha256', secret).update(token).digest('base64url');

/** Tokens and invite codes are stored only as this hash. */
export const hashToken = (token) => crypto.createHash('sha256').update(token).digest('hex');
