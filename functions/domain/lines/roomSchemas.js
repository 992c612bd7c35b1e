/** Schema of the area calculator's form. */
import * as z from 'zod';

import { MAX_ROOM_SIDE_M, MAX_WASTE_PERCENT } from '../constants.js';
import { createNumberSchema, makeOptional } from '../fieldSchemas.js';

const roomSideSchema = createNumberSchema(
  z.number().gt(0, 'room-side-range').max(MAX_ROOM_SIDE_M, 'room-side-range'),
);

export const roomsSchema = z.object({
  rooms: z.array(z.object({ lengthM: roomSideSchema, widthM: roomSideSchema })),
  wastePercent: makeOptional(
    createNumberSchema(z.number().min(0, 'waste-range').max(MAX_WASTE_PERCENT, 'waste-range')),
  ),
});
