/** The length units of a cell or a header. */
export const MM_PER_UNIT = { mm: 1, cm: 10, m: 1000, inch: 25.4, foot: 304.8 };

export const LENGTH_UNIT_SPELLINGS = {
  mm: ['ملليمتر', 'مليمتر', 'مللي', 'ملي', 'ملم', 'مم', 'mm'],
  cm: ['سنتيمتر', 'سنتي', 'سم', 'cm'],
  m: ['متر', 'م', 'm'],
};

/** Maps each spelling, alone and after the preposition «بال», to the millimetres in its unit. */
export const UNIT_MM_BY_TOKEN = new Map(
  Object.entries(LENGTH_UNIT_SPELLINGS).flatMap(([unit, spellings]) =>
    spellings
      .flatMap((spelling) => [spelling, `بال${spelling}`])
      .map((token) => [token, MM_PER_UNIT[unit]]),
  ),
);
