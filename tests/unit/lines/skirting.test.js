import {
  addCartItem,
  calculateRoomsAreaM2,
  createSkirtingLine,
  detachMissingSkirting,
  replaceLineAndSkirting,
  roomsSchema,
  selectRequestFields,
} from '@marmar/domain';

const buildRoomValues = (sides, skirtingFields) => ({
  rooms: sides.map(([lengthM, widthM]) => ({ lengthM, widthM })),
  hasSkirting: skirtingFields !== null,
  skirting: { doorCount: '', doorWidthCm: '90', heightCm: '10', ...skirtingFields },
});

function buildFloor(sides, skirtingFields, lineFields) {
  const roomPlan = roomsSchema.parse(buildRoomValues(sides, skirtingFields));
  return {
    productId: 'galala',
    purpose: 'floor',
    unit: 'm2',
    quantity: calculateRoomsAreaM2(roomPlan),
    lengthCm: 60,
    widthCm: 60,
    roomPlan,
    ...lineFields,
  };
}

const addFloors = (...floors) =>
  floors.flatMap((floor) => [floor, createSkirtingLine(floor)]).reduce(addCartItem, []);

const listFigures = (lines) =>
  lines.map(({ purpose, quantity, widthCm }) => [purpose, quantity, widthCm]);

test.each([
  [{}, 29.2],
  [{ doorCount: '0' }, 31],
  [{ doorCount: '٣', doorWidthCm: '80' }, 28.6],
])('the skirting of two rooms with %j is %d m', (skirtingFields, expected) => {
  expect(
    createSkirtingLine(
      buildFloor(
        [
          [5, 4],
          ['٣٫٥', 3],
        ],
        skirtingFields,
      ),
    ),
  ).toEqual({
    productId: 'galala',
    purpose: 'skirting',
    unit: 'linear_m',
    quantity: expected,
    widthCm: 10,
  });
});

test.each([
  [{ doorCount: '20' }, 'doors-exceed-perimeter'],
  [{ doorCount: '1.5' }, 'door-count-range'],
  [{ doorWidthCm: '9' }, 'door-width-range'],
  [{ heightCm: '100' }, 'skirting-height-range'],
])('roomsSchema refuses the skirting %j with %s', (skirtingFields, message) => {
  expect(
    roomsSchema.safeParse(buildRoomValues([[5, 4]], skirtingFields)).error.issues,
  ).toMatchObject([{ path: ['skirting', ...Object.keys(skirtingFields)], message }]);
});

test.each([
  [
    'a longer room',
    [[6, 4]],
    {},
    [
      ['floor', 24, 60],
      ['skirting', 26.2, 10],
      ['floor', 4, 30],
    ],
  ],
  [
    'no skirting',
    [[5, 4]],
    null,
    [
      ['floor', 20, 60],
      ['skirting', 7.1, 10],
      ['floor', 4, 30],
    ],
  ],
  [
    'a lower skirting',
    [[5, 4]],
    { heightCm: '7' },
    [
      ['floor', 20, 60],
      ['skirting', 7.1, 10],
      ['floor', 4, 30],
      ['skirting', 17.1, 7],
    ],
  ],
])(
  'editing a floor to %s changes only its share of the skirting',
  (_description, sides, skirtingFields, expected) => {
    const lines = addFloors(buildFloor([[5, 4]]), buildFloor([[2, 2]], {}, { widthCm: 30 }));
    expect(
      listFigures(replaceLineAndSkirting(lines, lines[0], buildFloor(sides, skirtingFields))),
    ).toEqual(expected);
  },
);

test.each([
  [20, { alternativeProductIds: ['silvia'] }],
  [15, { thicknessMm: 30 }],
])(
  'a skirting typed as %d m keeps that length and its note when its floor gets %j',
  (quantity, changes) => {
    const [floor, calculatedSkirting] = addFloors(buildFloor([[5, 4]]));
    const skirting = { ...calculatedSkirting, quantity, note: 'بدون خلف الدولاب' };
    expect(replaceLineAndSkirting([floor, skirting], floor, { ...floor, ...changes })).toEqual([
      { ...floor, ...changes },
      { ...skirting, ...changes },
    ]);
  },
);

test('merged floors keep the rooms of both, on the device only', () => {
  const [floor, skirting] = addFloors(
    buildFloor([[5, 4]]),
    buildFloor([[2, 2]], { doorCount: '2' }),
  );
  expect(calculateRoomsAreaM2(floor.roomPlan)).toBe(floor.quantity);
  expect(createSkirtingLine(floor).quantity).toBe(skirting.quantity);
  expect(selectRequestFields(floor)).not.toHaveProperty('roomPlan');
});

test('a floor whose skirting line was removed no longer has a skirting', () => {
  const lines = addFloors(buildFloor([[5, 4]]));
  expect(detachMissingSkirting(lines, lines[0])).toBe(lines[0]);
  expect(createSkirtingLine(detachMissingSkirting([lines[0]], lines[0]))).toBeNull();
});
