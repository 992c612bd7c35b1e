/** Enumerations and limits of a line's purpose, edge, worktop and alternatives. */
export const PURPOSES = [
  'floor',
  'wall',
  'facade',
  'tread',
  'riser',
  'skirting',
  'sill',
  'threshold',
  'worktop',
  'vanity',
  'sample',
];
export const WORKTOP_PURPOSES = ['worktop', 'vanity'];
export const EDGE_PROFILES = ['straight', 'bevel', 'half_bullnose', 'bullnose'];
export const CUTOUT_TYPES = ['sink', 'hob', 'tap'];

export const MAX_ALTERNATIVES = 2;
export const MAX_WORKTOP_RUNS = 3;
export const MIN_WORKTOP_SIDE_CM = 20;
export const MAX_WORKTOP_DEPTH_CM = 200;
export const MAX_SPLASH_HEIGHT_CM = 100;
export const MAX_EXPOSED_ENDS = 2;
export const MAX_CUTOUTS = 8;
