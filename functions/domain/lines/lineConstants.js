/** Enumerations and limits of a line's details, and of the rooms and stairs that give lines. */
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
export const SAMPLE_LINE_VALUES = { purpose: 'sample', unit: 'piece', quantity: 1 };

export const MAX_ALTERNATIVES = 2;
export const MAX_WORKTOP_RUNS = 3;
export const MIN_WORKTOP_SIDE_CM = 20;
export const USUAL_WORKTOP_DEPTH_CM = 60;
export const MAX_WORKTOP_DEPTH_CM = 200;
export const MAX_SPLASH_HEIGHT_CM = 100;
export const MAX_EXPOSED_ENDS = 2;
export const MAX_CUTOUTS = 8;

export const MAX_ROOMS = 30;
export const MAX_DOOR_COUNT = 100;
export const MIN_DOOR_WIDTH_CM = 40;
export const MAX_DOOR_WIDTH_CM = 600;
export const MAX_SKIRTING_HEIGHT_CM = 50;

export const MAX_STEP_COUNT = 1000;
export const MIN_STAIR_WIDTH_CM = 40;
export const MIN_TREAD_DEPTH_CM = 15;
export const MAX_TREAD_DEPTH_CM = 120;
export const MIN_RISER_HEIGHT_CM = 5;
export const MAX_RISER_HEIGHT_CM = 30;
