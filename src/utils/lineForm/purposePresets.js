/**
 * What each purpose chip sets, in the order of the chips. `mode` names the fields that the sheet
 * shows. `stairs` is a chip only: it gives a `tread` line and a `riser` line.
 */
const createPreset = (unit, lengthCm = '', widthCm = '', thicknessMm = 20) => ({
  mode: 'quantity',
  unit,
  lengthCm: String(lengthCm),
  widthCm: String(widthCm),
  thicknessMm,
});

const PURPOSE_PRESETS = {
  floor: createPreset('m2', 60, 60),
  stairs: { ...createPreset('piece', '', '', 30), mode: 'stairs' },
  worktop: { ...createPreset('m2'), mode: 'worktop' },
  facade: createPreset('m2', 80, 40),
  sill: createPreset('piece', 120, 25, 30),
  threshold: createPreset('piece', 90, 15),
  wall: createPreset('m2', 60, 30),
  skirting: createPreset('linear_m', '', 10),
  vanity: { ...createPreset('m2'), mode: 'worktop' },
  tread: createPreset('piece', 120, 33, 30),
  riser: createPreset('piece', 120, 15),
  sample: { ...createPreset('piece'), mode: 'sample' },
};

export const PURPOSE_CHOICES = Object.keys(PURPOSE_PRESETS);

/** A line without a purpose starts from the stone's thinnest thickness. */
export const getPurposePreset = (purpose) =>
  PURPOSE_PRESETS[purpose] ?? createPreset('m2', '', '', 0);
