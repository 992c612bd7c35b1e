import { calculateRoomsAreaM2, measureLine, roomsSchema, sumLineMeasures } from '@marmar/domain';

const PRODUCT = { slabLengthCm: 280, slabWidthCm: 170, densityKgM3: 2680 };

test.each([
  [{ unit: 'm2', quantity: 30, lengthCm: 60, widthCm: 60, thicknessMm: 20 }, 30, 84, 1608],
  [{ unit: 'm2', quantity: 1.08, lengthCm: 60, widthCm: 60 }, 1.08, 3, null],
  [{ unit: 'slab', quantity: 2, thicknessMm: 30 }, 9.52, null, 765.408],
  [{ unit: 'slab', quantity: 2, lengthCm: 200, widthCm: 100 }, 4, null, null],
  [{ unit: 'linear_m', quantity: 12, lengthCm: 120, widthCm: 33 }, 3.96, 10, null],
  [{ unit: 'linear_m', quantity: 12, lengthCm: 10, widthCm: 60 }, 1.2, 20, null],
  [{ unit: 'linear_m', quantity: 12, thicknessMm: 20 }, null, null, null],
  [{ unit: 'piece', quantity: 3, lengthCm: 150, widthCm: 60 }, 2.7, null, null],
  [{ unit: 'piece', quantity: 3, lengthCm: 150 }, null, null, null],
])('measures %j', (line, areaM2, pieceCount, weightKg) => {
  expect(measureLine(line, PRODUCT)).toEqual({ areaM2, pieceCount, weightKg });
});

test('totals count the lines that they omit', () => {
  const lines = [
    { productId: 'known', unit: 'm2', quantity: 1.1, thicknessMm: 20 },
    { productId: 'unknown', unit: 'm2', quantity: 2.2, thicknessMm: 20 },
    { productId: 'known', unit: 'piece', quantity: 4 },
  ];
  expect(sumLineMeasures(lines, new Map([['known', PRODUCT]]))).toEqual({
    areaM2: { total: 3.3, omittedLineCount: 1 },
    weightKg: { total: 58.96, omittedLineCount: 2 },
  });
});

test('typed rooms plus waste give the exact area, rounded up', () => {
  const calculateArea = (rooms, wastePercent) =>
    calculateRoomsAreaM2(roomsSchema.parse({ rooms, wastePercent }));
  expect(
    calculateArea(
      [
        { lengthM: '٥', widthM: '4' },
        { lengthM: '3,5', widthM: '3' },
      ],
      '10',
    ),
  ).toBe(33.55);
  expect(calculateArea([{ lengthM: '1.11', widthM: '1.11' }], '')).toBe(1.24);
});

test('refuses a room side typed in centimetres', () => {
  const { error } = roomsSchema.safeParse({ rooms: [{ lengthM: '450', widthM: '3' }] });
  expect(error.issues[0].message).toBe('room-side-range');
});
