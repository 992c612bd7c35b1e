/** Schema of the area calculator's form. Its output is a `roomPlan`. */
import * as z from 'zod';

import { MAX_ROOM_SIDE_M, MAX_WASTE_PERCENT } from '../constants.js';
import { createNumberSchema, makeOptional } from '../fieldSchemas.js';
import { omitUndefined } from '../objects.js';
import {
  MAX_DOOR_COUNT,
  MAX_DOOR_WIDTH_CM,
  MAX_ROOMS,
  MAX_SKIRTING_HEIGHT_CM,
  MIN_DOOR_WIDTH_CM,
} from './lineConstants.js';
import { calculateSkirtingLengthM } from './rooms.js';
import { createCentimetersSchema } from './worktopSchema.js';

const roomSideSchema = createNumberSchema(
  z.number().gt(0, 'room-side-range').max(MAX_ROOM_SIDE_M, 'room-side-range'),
);

const skirtingSchema = z.object({
  doorCount: makeOptional(
    createNumberSchema(
      z
        .number()
        .min(0, 'door-count-range')
        .max(MAX_DOOR_COUNT, 'door-count-range')
        .refine(Number.isInteger, 'door-count-range'),
    ),
  ),
  doorWidthCm: createCentimetersSchema(MIN_DOOR_WIDTH_CM, MAX_DOOR_WIDTH_CM, 'door-width-range'),
  heightCm: createCentimetersSchema(1, MAX_SKIRTING_HEIGHT_CM, 'skirting-height-range'),
});

export const roomsSchema = z.preprocess(
  ({ hasSkirting, skirting, ...values }) => (hasSkirting ? { ...values, skirting } : values),
  z
    .object({
      rooms: z
        .array(z.object({ lengthM: roomSideSchema, widthM: roomSideSchema }))
        .max(MAX_ROOMS, 'room-limit'),
      wastePercent: makeOptional(
        createNumberSchema(z.number().min(0, 'waste-range').max(MAX_WASTE_PERCENT, 'waste-range')),
      ),
      skirting: skirtingSchema.optional(),
    })
    .refine((roomPlan) => !roomPlan.skirting || calculateSkirtingLengthM(roomPlan) > 0, {
      path: ['skirting', 'doorCount'],
      error: 'doors-exceed-perimeter',
      when: ({ issues }) => issues.length === 0,
    })
    .transform(omitUndefined),
);
