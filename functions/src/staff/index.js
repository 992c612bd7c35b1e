import { bindCallable } from '../callable.js';
import { setUserRole } from './setUserRole.js';

export const createStaffFunctions = (dependencies) => ({
  setUserRole: bindCallable(setUserRole, dependencies),
});
