export const ROLES = ['admin', 'manager', 'worker'];

/** Admins manage members, templates and the organisation itself. */
export const isAdmin = (member) => member?.role === 'admin';

/** Managers, and admins with them, edit all farm data. */
export const isManager = (member) => member?.role === 'manager' || isAdmin(member);
