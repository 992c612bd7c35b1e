/** SheetJS reads an ODS file's cells and merges, but neither its size nor what is hidden in it. */
const TAG_PATTERN = /<table:table(-row|-column|-cell)?(?=[\s/>])([^<>]*)>/g;
const HIDDEN_STYLE_PATTERN =
  /style:name="([^"]*)"[^<>]*>\s*<style:table-properties[^<>]*table:display="false"/g;
const HIDDEN_PATTERN = /table:visibility="(?:collapse|filter)"/;

const getRepeatCount = (attributes) => Number(/-repeated="(\d+)"/.exec(attributes)?.[1] ?? 1);

/**
 * Returns `{ rowCount, lastRowNumber, cellCount, visibility }` for each sheet of `contentXml`.
 * See `readSheet` for `visibility`.
 */
export function readOdsLayout(contentXml) {
  const hiddenStyleNames = [...contentXml.matchAll(HIDDEN_STYLE_PATTERN)].map(([, name]) => name);
  const layouts = [];
  let axes;
  for (const [, suffix, attributes] of contentXml.matchAll(TAG_PATTERN)) {
    if (!suffix) {
      axes = { '-row': createAxis(), '-column': createAxis() };
      const visibility = {
        isHidden: hiddenStyleNames.includes(/table:style-name="([^"]*)"/.exec(attributes)?.[1]),
        isRowHidden: axes['-row'].isHidden,
        isColumnHidden: axes['-column'].isHidden,
      };
      if (!attributes.endsWith('/'))
        layouts.push({ rowCount: 0, lastRowNumber: 0, cellCount: 0, visibility });
    } else if (suffix !== '-cell') {
      axes[suffix].append(getRepeatCount(attributes), HIDDEN_PATTERN.test(attributes));
    } else if (!attributes.endsWith('/')) {
      const layout = layouts.at(-1);
      const { length, lastRepeatCount } = axes['-row'];
      if (length > layout.lastRowNumber) layout.rowCount += lastRepeatCount;
      layout.lastRowNumber = length;
      layout.cellCount += lastRepeatCount * getRepeatCount(attributes);
    }
  }
  return layouts;
}

/** The rows or the columns of a sheet, which ODS stores as runs of equal ones. */
function createAxis() {
  const hiddenRanges = [];
  const axis = {
    length: 0,
    lastRepeatCount: 0,
    append(repeatCount, isHidden) {
      if (isHidden) hiddenRanges.push([axis.length, axis.length + repeatCount]);
      axis.length += repeatCount;
      axis.lastRepeatCount = repeatCount;
    },
    isHidden: (index) => hiddenRanges.some((range) => index >= range[0] && index < range[1]),
  };
  return axis;
}
