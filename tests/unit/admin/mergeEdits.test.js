import { mergeEdits } from '../../../src/utils/mergeEdits.js';
import { copyPathValues } from '../../../src/utils/valuePaths.js';

const buildLines = (fieldsById) => ({
  lines: Object.entries(fieldsById).map(([id, fields]) => ({ id, price: 1, ...fields })),
});

test('keeps edited fields, takes the others from storage and lists the conflicts', () => {
  expect(
    mergeEdits(
      { edited: 0, stored: 0, both: 0, agreed: 0, removed: 0 },
      { edited: 1, stored: 0, both: 1, agreed: 3, added: 4 },
      { edited: 0, stored: 2, both: 2, agreed: 3, removed: 0 },
    ),
  ).toStrictEqual({
    values: { edited: 1, stored: 2, both: 1, agreed: 3, added: 4 },
    conflictPaths: [['both']],
  });
});

test('merges lines by id, whatever is added or removed around them', () => {
  expect(
    mergeEdits(
      buildLines({ a: {}, b: {}, c: {} }),
      buildLines({ b: { price: 2 }, alternative: { baseLineId: 'b' }, c: {}, own: {} }),
      buildLines({ a: {}, b: { isOptional: true }, c: {}, other: {} }),
    ),
  ).toEqual({
    values: buildLines({
      b: { price: 2, isOptional: true },
      alternative: { baseLineId: 'b' },
      c: {},
      other: {},
      own: {},
    }),
    conflictPaths: [],
  });
});

test.each([
  ['edited and removed', buildLines({ a: { price: 2 } }), buildLines({})],
  ['removed and edited', buildLines({}), buildLines({ a: { price: 2 } })],
])('a line that is %s is a conflict, and the stored side can be chosen', (_, edited, stored) => {
  const merge = mergeEdits(buildLines({ a: {} }), edited, stored);
  expect(merge).toEqual({ values: edited, conflictPaths: [['lines', 'a']] });
  expect(copyPathValues(stored, merge.values, merge.conflictPaths)).toEqual(stored);
});

test("never combines two versions of a list inside a line, such as a worktop's lengths", () => {
  const [base, edited, stored] = [320, 300, 310].map((lengthCm) =>
    buildLines({ a: { worktop: { runLengthsCm: [lengthCm, 210] } } }),
  );
  expect(mergeEdits(base, edited, stored)).toEqual({
    values: edited,
    conflictPaths: [['lines', 'a', 'worktop']],
  });
});

test.each([
  ['ab', 'abx', 'aby', 'abyx'],
  ['ab', 'abx', 'abx', 'abx'],
  ['abc', 'bc', 'aby', 'by'],
  ['abc', 'cab', 'abcy', 'caby'],
  ['abc', 'abcx', 'cab', 'cabx'],
])('merges the list %s, edited to %s and stored as %s, into %s', (...texts) => {
  const [base, edited, stored, expected] = texts.map((text) => ({ imageKeys: [...text] }));
  expect(mergeEdits(base, edited, stored)).toEqual({ values: expected, conflictPaths: [] });
});
