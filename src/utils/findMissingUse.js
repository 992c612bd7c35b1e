/** The uses of which any one qualifies a stone for a purpose. Every stone suits the other purposes. */
const USES_BY_PURPOSE = {
  floor: ['floor'],
  stairs: ['stairs'],
  tread: ['stairs'],
  riser: ['stairs'],
  worktop: ['kitchen'],
  vanity: ['bathroom', 'kitchen'],
  facade: ['facade'],
};

/** Returns the use that `purpose` needs and the product lacks. A product without uses lacks none. */
export function findMissingUse({ suitableUses }, purpose) {
  const qualifyingUses = USES_BY_PURPOSE[purpose];
  if (!qualifyingUses || !suitableUses?.length) return null;
  return qualifyingUses.some((stoneUse) => suitableUses.includes(stoneUse))
    ? null
    : qualifyingUses[0];
}
