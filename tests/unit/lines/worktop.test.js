import { exceedsSlab, listJointedRunIndexes, measureWorktop, worktopSchema } from '@marmar/domain';

import { LIGHT_THEME } from '../../../src/theme/tokens.js';
import { createWorktopDrawing } from '../../../src/utils/drawings/createWorktopDrawing.js';
import {
  createWorktopValues,
  previewWorktop,
  selectWorktopInput,
} from '../../../src/utils/lineForm/worktopValues.js';

const buildWorktop = (fields) => ({
  runLengthsCm: [320, 210],
  depthCm: 60,
  splashHeightCm: 10,
  exposedEndCount: 1,
  cutouts: [],
  ...fields,
});

const listLabels = (svg) => [...svg.matchAll(/>([^<]+)<\/text>/g)].map(([, text]) => text);

test.each([
  [{}, 3.35, 4.7],
  [{ runLengthsCm: [125], depthCm: 54, splashHeightCm: 0, exposedEndCount: 2 }, 0.68, 2.33],
  [{ runLengthsCm: [200, 300, 150], exposedEndCount: 0 }, 3.83, 4.1],
])('a worktop with %j has %d m² and %d m of edge', (fields, areaM2, edgeLengthM) => {
  expect(measureWorktop(buildWorktop(fields))).toEqual({ areaM2, edgeLengthM });
});

test.each([
  [{ runLengthsCm: [320, 60] }, 'runLengthsCm.1', 'run-too-short'],
  [{ runLengthsCm: [200, 120, 200] }, 'runLengthsCm.1', 'run-too-short'],
  [{ runLengthsCm: [1001] }, 'runLengthsCm.0', 'run-length-range'],
  [{ runLengthsCm: [] }, 'runLengthsCm', 'worktop-invalid'],
  [{ runLengthsCm: [200, 200, 200, 200] }, 'runLengthsCm', 'worktop-invalid'],
  [{ exposedEndCount: 3 }, 'exposedEndCount', 'worktop-invalid'],
  [{ cutouts: [{ type: 'sink', runIndex: 2 }] }, 'cutouts', 'worktop-invalid'],
  [{ cutouts: Array(9).fill({ type: 'tap', runIndex: 0 }) }, 'cutouts', 'cutout-limit'],
])('worktopSchema refuses %j at %s with %s', (fields, expectedPath, code) => {
  const { issues } = worktopSchema.safeParse(buildWorktop(fields)).error;
  expect(issues.map(({ path, message }) => [path.join('.'), message])).toEqual([
    [expectedPath, code],
  ]);
});

describe('a slab of 240 × 70 cm', () => {
  const slab = { slabLengthCm: 240, slabWidthCm: 70 };

  test.each([
    [{ lengthCm: 70, widthCm: 240 }, false],
    [{ widthCm: 200 }, false],
    [{ lengthCm: 241 }, true],
    [{ lengthCm: 80, widthCm: 80 }, true],
  ])('is exceeded by %j: %s', (size, expected) => {
    expect(exceedsSlab(size, slab)).toBe(expected);
    expect(exceedsSlab(size, {})).toBe(false);
  });

  test('needs a joint in each run that is too long or too deep', () => {
    expect(listJointedRunIndexes(buildWorktop(), slab)).toEqual([0]);
    expect(listJointedRunIndexes(buildWorktop({ depthCm: 90 }), slab)).toEqual([0, 1]);
  });
});

describe('the drawing', () => {
  test.each([[[320]], [[320, 210]], [[1000, 61]], [[150, 300, 400]]])(
    'of runs %j is to scale and inside its frame',
    (runLengthsCm) => {
      const { svg, width, height } = createWorktopDrawing(
        buildWorktop({ runLengthsCm }),
        LIGHT_THEME,
      );
      const points = svg
        .match(/<polygon points="([^"]+)"/)[1]
        .split(' ')
        .map((pair) => pair.split(',').map(Number));
      const getSideLength = (index) =>
        Math.hypot(
          points[index + 1][0] - points[index][0],
          points[index + 1][1] - points[index][1],
        );
      const scale = getSideLength(0) / runLengthsCm[0];
      [...runLengthsCm, 60].forEach((sideCm, index) =>
        expect(getSideLength(index)).toBeCloseTo(sideCm * scale, 0),
      );
      expect(points.filter(([x, y]) => x < 0 || y < 0 || x > width || y > height)).toEqual([]);
      expect(listLabels(svg)).toEqual(expect.arrayContaining([...runLengthsCm, 60].map(String)));
    },
  );

  test.each([
    ['none', '248,92 48,92'],
    ['first', '248,32 248,92 48,92'],
    ['last', '248,92 48,92 48,32'],
    ['both', '248,32 248,92 48,92 48,32'],
  ])('with the exposed ends %s has the finished edge %s', (exposedEnds, expectedPoints) => {
    const values = { ...createWorktopValues(), runLengthsCm: ['200', '', ''], exposedEnds };
    const worktop = worktopSchema.parse(selectWorktopInput(values));
    const { svg } = createWorktopDrawing(worktop, LIGHT_THEME);
    expect(svg.match(/points="([^"]+)"[^>]*stroke-width="2.5"/)[1]).toBe(expectedPoints);
    expect(createWorktopValues(worktop)).toEqual(values);
  });

  test('marks each size that is missing or invalid', () => {
    const values = {
      ...createWorktopValues(),
      runCount: 3,
      runLengthsCm: ['٣٢٠', '100', ''],
      depthCm: 'x',
    };
    const { svg } = createWorktopDrawing(previewWorktop(values), LIGHT_THEME);
    expect(listLabels(svg)).toEqual(['؟', '320', '1', '؟', '2', '؟', '3']);
    expect(svg).not.toMatch(/NaN|Infinity/);
  });
});
