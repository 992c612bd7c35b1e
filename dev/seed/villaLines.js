/** The lines of a made-up villa: rooms, stairs, openings, a facade and a kitchen. */
const buildLine = (purpose, productId, unit, quantity, fields) => ({
  purpose,
  productId,
  productName: productId,
  unit,
  quantity,
  thicknessMm: 20,
  ...fields,
});

export const VILLA_LINES = [
  buildLine('floor', 'galala', 'm2', 101.2, { lengthCm: 60, widthCm: 60 }),
  buildLine('skirting', 'galala', 'linear_m', 70.4, { widthCm: 10 }),
  buildLine('tread', 'triesta-beige', 'piece', 22, {
    lengthCm: 120,
    widthCm: 33,
    thicknessMm: 30,
    edgeProfile: 'half_bullnose',
  }),
  buildLine('riser', 'triesta-beige', 'piece', 22, { lengthCm: 120, widthCm: 15 }),
  buildLine('sill', 'galala', 'piece', 9, { lengthCm: 150, widthCm: 25, thicknessMm: 30 }),
  buildLine('threshold', 'black-aswan', 'piece', 7, { lengthCm: 90, widthCm: 15 }),
  buildLine('facade', 'sunny-menia', 'm2', 180, {
    lengthCm: 80,
    widthCm: 40,
    alternativeProductIds: ['travertine'],
  }),
  buildLine('worktop', 'black-galaxy', 'm2', 3.35, {
    edgeProfile: 'bullnose',
    worktop: {
      runLengthsCm: [320, 210],
      depthCm: 60,
      splashHeightCm: 10,
      exposedEndCount: 1,
      cutouts: [
        { type: 'sink', runIndex: 0 },
        { type: 'hob', runIndex: 1 },
      ],
    },
  }),
];
