import { bindCallable } from '../callable.js';
import { listPendingInvitations } from './invitations.js';
import { setUserRole } from './setUserRole.js';

export const createStaffFunctions = (dependencies) => ({
  listPendingInvitations: bindCallable(listPendingInvitations, dependencies),
  setUserRole: bindCallable(setUserRole, dependencies),
});
