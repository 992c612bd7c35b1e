import * as z from 'zod';

import { MAX_DIMENSION_CM } from '../constants.js';
import { createNumberSchema, makeOptional } from '../fieldSchemas.js';
import {
  CUTOUT_TYPES,
  MAX_CUTOUTS,
  MAX_EXPOSED_ENDS,
  MAX_SPLASH_HEIGHT_CM,
  MAX_WORKTOP_DEPTH_CM,
  MAX_WORKTOP_RUNS,
  MIN_WORKTOP_SIDE_CM,
} from './lineConstants.js';
import { listFrontLengthsCm } from './worktop.js';

/** Whole centimetres from `minCm` to `maxCm`. */
export const createCentimetersSchema = (minCm, maxCm, rangeCode) =>
  createNumberSchema(
    z
      .number()
      .min(minCm, rangeCode)
      .max(maxCm, rangeCode)
      .refine(Number.isInteger, 'dimension-not-integer'),
  );

const createIndexSchema = (maxValue) =>
  createNumberSchema(
    z.int('worktop-invalid').min(0, 'worktop-invalid').max(maxValue, 'worktop-invalid'),
  );

const cutoutSchema = z.object(
  {
    type: z.enum(CUTOUT_TYPES, 'worktop-invalid'),
    runIndex: createIndexSchema(MAX_WORKTOP_RUNS - 1),
  },
  'worktop-invalid',
);

function checkRuns({ value: worktop, issues }) {
  if (issues.length > 0) return;
  const addIssue = (path, message) =>
    issues.push({ code: 'custom', path, message, input: worktop });
  listFrontLengthsCm(worktop).forEach((frontLengthCm, runIndex) => {
    if (frontLengthCm <= 0) addIssue(['runLengthsCm', runIndex], 'run-too-short');
  });
  if (worktop.cutouts?.some(({ runIndex }) => runIndex >= worktop.runLengthsCm.length))
    addIssue(['cutouts'], 'worktop-invalid');
}

export const worktopSchema = z
  .object(
    {
      runLengthsCm: z
        .array(
          createCentimetersSchema(MIN_WORKTOP_SIDE_CM, MAX_DIMENSION_CM, 'run-length-range'),
          'worktop-invalid',
        )
        .min(1, 'worktop-invalid')
        .max(MAX_WORKTOP_RUNS, 'worktop-invalid'),
      depthCm: createCentimetersSchema(
        MIN_WORKTOP_SIDE_CM,
        MAX_WORKTOP_DEPTH_CM,
        'worktop-depth-range',
      ),
      splashHeightCm: makeOptional(
        createCentimetersSchema(0, MAX_SPLASH_HEIGHT_CM, 'splash-height-range'),
      ),
      exposedEndCount: makeOptional(createIndexSchema(MAX_EXPOSED_ENDS)),
      isFirstEndExposed: makeOptional(z.boolean('worktop-invalid')),
      cutouts: makeOptional(
        z.array(cutoutSchema, 'worktop-invalid').max(MAX_CUTOUTS, 'cutout-limit'),
      ),
    },
    'worktop-invalid',
  )
  .check(checkRuns)
  .transform(
    ({ splashHeightCm = 0, exposedEndCount = 0, isFirstEndExposed, cutouts = [], ...worktop }) => ({
      ...worktop,
      splashHeightCm,
      exposedEndCount,
      // Only a single exposed end has a side, so that equal worktops have equal values.
      ...(exposedEndCount === 1 && isFirstEndExposed && { isFirstEndExposed }),
      cutouts,
    }),
  );
