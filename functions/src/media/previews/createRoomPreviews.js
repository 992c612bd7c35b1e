/** Makes a photo's previews without changing a product, so that staff see them before saving. */
import { createRoomPreviewsSchema, DomainError, STAFF_ROLES } from '@marmar/domain';

import { defineCallable } from '../../callable.js';
import { ensureRoomPreviews } from './ensureRoomPreviews.js';

export const createRoomPreviews = defineCallable({
  roles: STAFF_ROLES,
  schema: createRoomPreviewsSchema,
  async execute({ data: stone }, dependencies) {
    if (await ensureRoomPreviews(dependencies, stone)) return {};
    throw new DomainError(
      'texture-missing',
      `textureImageKey ${stone.textureImageKey} names no stored image`,
    );
  },
});
