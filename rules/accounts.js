import { z } from 'zod';
import { ROLES } from './roles.js';
import { UNIT_SYSTEMS } from './tables/people.js';

// What people type about accounts, checked alike by the screens and the server. Messages are text keys.
const text = z.string('invalid_required');
const name = text
  .trim()
  .min(1, 'invalid_required')
  .max(200, 'invalid_too_long')
  .regex(/^\P{Cc}*$/u, 'invalid_characters');
const email = text.trim().toLowerCase().max(254, 'invalid_email').pipe(z.email('invalid_email'));
const password = text.min(1, 'invalid_required').max(200, 'invalid_too_long');
const newPassword = text.min(8, 'invalid_short_password').max(200, 'invalid_too_long');
const inviteCode = text
  .max(100, 'invalid_too_long')
  .transform((code) => code.toUpperCase().replace(/[^0-9A-Z]/g, ''))
  .pipe(z.string().min(1, 'invalid_required'));

export const signInInput = z.object({ email, password });
export const registerInput = z.object({ email, password: newPassword, displayName: name });
export const joinInput = z.object({ code: inviteCode });
export const acceptInviteInput = registerInput.extend(joinInput.shape);
export const passwordInput = z.object({ password, newPassword });
export const organisationInput = z.object({ name, unitSystem: z.enum(UNIT_SYSTEMS) });
export const inviteInput = z.object({ role: z.enum(ROLES) });
export const memberInput = z.object({ role: z.enum(ROLES), active: z.boolean() }).partial();

/** A server's address as typed: the scheme may be left out, and HTTPS is then assumed. */
export const serverAddress = text
  .trim()
  .min(1, 'invalid_required')
  .regex(/^(https?:\/\/)?[^\s/:?#@]+(:\d+)?(\/[^\s?#]*)?$/i, 'invalid_server')
  .transform((url) => (/^https?:/i.test(url) ? url : `https://${url}`).replace(/\/+$/, ''));
