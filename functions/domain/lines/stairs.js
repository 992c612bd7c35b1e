/** A flight of stairs, which becomes a tread line and a riser line. */
import * as z from 'zod';

import { MAX_DIMENSION_CM } from '../constants.js';
import { createNumberSchema } from '../fieldSchemas.js';
import { omitUndefined } from '../objects.js';
import {
  MAX_RISER_HEIGHT_CM,
  MAX_STEP_COUNT,
  MAX_TREAD_DEPTH_CM,
  MIN_RISER_HEIGHT_CM,
  MIN_STAIR_WIDTH_CM,
  MIN_TREAD_DEPTH_CM,
} from './lineConstants.js';
import { LINE_FIELDS } from './lineFields.js';
import { createCentimetersSchema } from './worktopSchema.js';

export const stairsSchema = z.object({
  stepCount: createNumberSchema(
    z
      .number()
      .min(1, 'step-count-range')
      .max(MAX_STEP_COUNT, 'step-count-range')
      .refine(Number.isInteger, 'step-count-range'),
  ),
  widthCm: createCentimetersSchema(MIN_STAIR_WIDTH_CM, MAX_DIMENSION_CM, 'stair-width-range'),
  treadDepthCm: createCentimetersSchema(
    MIN_TREAD_DEPTH_CM,
    MAX_TREAD_DEPTH_CM,
    'tread-depth-range',
  ),
  riserHeightCm: createCentimetersSchema(
    MIN_RISER_HEIGHT_CM,
    MAX_RISER_HEIGHT_CM,
    'riser-height-range',
  ),
  riserThicknessMm: LINE_FIELDS.thicknessMm.schema,
});

/** `thicknessMm` and `edgeProfile` belong to the treads. Both lines have the other `lineValues`. */
export function createStairLines({ stairs, ...lineValues }) {
  const stepValues = {
    ...lineValues,
    unit: 'piece',
    quantity: stairs.stepCount,
    lengthCm: stairs.widthCm,
  };
  return [
    { ...stepValues, purpose: 'tread', widthCm: stairs.treadDepthCm },
    {
      ...stepValues,
      purpose: 'riser',
      widthCm: stairs.riserHeightCm,
      thicknessMm: stairs.riserThicknessMm,
      edgeProfile: undefined,
    },
  ].map(omitUndefined);
}
