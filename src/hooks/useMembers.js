import { useSelector } from 'react-redux';
import { listMembers } from '../models/members.js';
import { useLocalQuery, useRow, useWorkspace } from './useWorkspace.js';

const NO_MEMBERS = [];

/** Every member of the organisation, deactivated ones last. */
export const useMembers = () =>
  useLocalQuery(['members'], ['members'], listMembers).data ?? NO_MEMBERS;

/** The signed-in member, for `isManager` and `isAdmin`. The gate loads it before any screen. */
export const useMe = () => useRow('members', useWorkspace().memberId);

/** The open organisation. The gate loads it before any screen. */
export const useOrganisation = () => useRow('organisations', useWorkspace().orgId);

/** `metric` or `imperial`. */
export const useUnitSystem = () => useOrganisation().unitSystem;

/** The signed-in user's account, which outlives any one organisation. */
export const useUser = () => useSelector(({ account }) => account.user);
