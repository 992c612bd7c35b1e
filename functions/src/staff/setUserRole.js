import { setUserRoleSchema } from '@marmar/domain';

import { defineCallable } from '../callable.js';
import { assignRole } from './assignRole.js';

export const setUserRole = defineCallable({
  roles: ['admin'],
  schema: setUserRoleSchema,
  execute: ({ data }, dependencies) => assignRole(data, dependencies),
});
