import iconv from 'iconv-lite';

import { readTableBytes } from '../../src/utils/table';

test.each(['utf-8', 'utf-16', 'windows-1256'])(
  "reads a %s file with a phone's UTF-8-only TextDecoder",
  async (encoding) => {
    const [{ rows }] = await readTableBytes(new Uint8Array(iconv.encode('جلالة;85', encoding)));
    expect(rows).toEqual([{ rowNumber: 1, cells: ['جلالة', '85'] }]);
  },
);
