/** The rules of uploaded images, for the device and the server. */
import * as z from 'zod';

import { STONE_TYPES } from '../constants.js';
import { DomainError } from '../errors.js';
import { documentIdSchema } from '../fieldSchemas.js';
import { MAX_IMAGE_BYTE_COUNT, MAX_IMAGE_PIXEL_COUNT, RENDITION_EDGES } from './catalogLimits.js';

export function assertImageSize({ byteCount, pixelCount }) {
  if (byteCount > MAX_IMAGE_BYTE_COUNT) {
    throw new DomainError(
      'image-byte-limit',
      `byteCount must be at most ${MAX_IMAGE_BYTE_COUNT}, got ${byteCount}`,
    );
  }
  if (pixelCount > MAX_IMAGE_PIXEL_COUNT) {
    throw new DomainError(
      'image-pixel-limit',
      `pixelCount must be at most ${MAX_IMAGE_PIXEL_COUNT}, got ${pixelCount}`,
    );
  }
}

export const uploadImageSchema = z.object({ base64: z.string() });

export const createRoomPreviewsSchema = z.object({
  textureImageKey: documentIdSchema,
  type: z.enum(STONE_TYPES),
});

export const getImageQuerySchema = z.object({
  key: documentIdSchema,
  rendition: z.enum(Object.keys(RENDITION_EDGES)).default('thumbnail'),
});
