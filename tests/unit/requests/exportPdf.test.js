import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { exportPdf } from '../../../src/services/documents/exportPdf.js';

const mockFiles = new Map();

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../../../assets/fonts/MarmarSans-Regular.ttf', () => 'regular');
jest.mock('../../../assets/fonts/MarmarSans-SemiBold.ttf', () => 'semibold');
jest.mock('../../../assets/fonts/IoniconsSubset.ttf', () => 'icons');
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (name) => ({ downloadAsync: async () => ({ localUri: `file:///${name}.ttf` }) }),
  },
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...segments) {
      this.uri = segments.join('/');
    }

    create() {
      mockFiles.set(this.uri, '');
    }

    async base64() {
      return btoa(mockFiles.get(this.uri));
    }

    async move({ uri }, options) {
      if (mockFiles.has(uri) && !options?.overwrite) throw new Error(`${uri} already exists`);
      mockFiles.set(uri, mockFiles.get(this.uri));
      mockFiles.delete(this.uri);
    }
  },
}));

const DOCUMENT = { html: '<html><head></head><body>$& offer</body></html>', baseName: 'Q-000123' };
const getPrintOptions = () => printToFileAsync.mock.lastCall[0];

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'android';
  mockFiles.clear();
  mockFiles.set('file:///regular.ttf', 'Regular').set('file:///semibold.ttf', 'SemiBold');
  printToFileAsync.mockImplementation(async ({ html }) => {
    mockFiles.set('file:///cache/Print/random.pdf', html);
    return { uri: 'file:///cache/Print/random.pdf' };
  });
});

test('prints on A4 with margins, unscaled text and both fonts inlined', async () => {
  await exportPdf(DOCUMENT);
  const { html, ...page } = getPrintOptions();
  expect(page).toEqual({
    width: 595,
    height: 842,
    textZoom: 100,
    margins: { top: 38, right: 38, bottom: 48, left: 38 },
  });
  for (const weight of ['Regular', 'SemiBold']) {
    expect(html).toContain(
      `'MarmarSans-${weight}'; src: url('data:font/ttf;base64,${btoa(weight)}')`,
    );
  }
});

test.each([
  ['ios', true],
  ['android', false],
])('on %s the document has the pagination script: %s', async (platform, hasScript) => {
  Platform.OS = platform;
  await exportPdf(DOCUMENT);
  expect(getPrintOptions().html.includes('<script>')).toBe(hasScript);
  expect(getPrintOptions().html).toContain('<body>$& offer');
});

test('shares a PDF named after the request, replacing an earlier copy', async () => {
  mockFiles.set('file:///cache/Shared/Q-000123.pdf', 'earlier copy');
  await exportPdf(DOCUMENT);
  expect(mockFiles.get('file:///cache/Shared/Q-000123.pdf')).toContain('offer');
  expect(shareAsync.mock.calls).toEqual([
    ['file:///cache/Shared/Q-000123.pdf', { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }],
  ]);
});

test('rejects and shares nothing when rendering fails', async () => {
  printToFileAsync.mockRejectedValue(new Error('rendering failed'));
  await expect(exportPdf(DOCUMENT)).rejects.toThrow('rendering failed');
  expect(shareAsync).not.toHaveBeenCalled();
});
