/** What the import left out of the file, and what it could not be sure of. */
import { strings } from '../../../i18n';
import { formatCount, formatRowCount } from '../../../i18n/format';
import { Notice } from '../../ui';
import { NameListNotice } from '../editing/NameListNotice';

const LARGE_CHANGE_FACTOR = 2;

const isLargePriceChange = ({ isPrice, previousCell, nextCell }) =>
  isPrice &&
  previousCell &&
  nextCell &&
  Math.max(nextCell / previousCell, previousCell / nextCell) >= LARGE_CHANGE_FACTOR;

export function PreviewNotices({ preview }) {
  const { sheetNames, rowCount, columnCount } = preview.hiddenContent;
  const hiddenParts = [
    rowCount > 0 && formatRowCount(rowCount),
    columnCount > 0 && formatCount(columnCount, strings.counts.column),
    ...sheetNames.map(strings.catalogImport.hiddenSheet),
  ].filter(Boolean);
  return (
    <>
      {preview.isBaselineMissing && (
        <Notice tone="warning" message={strings.catalogImport.baselineMissing} />
      )}
      {preview.tables.some(({ isInferred }) => isInferred) && (
        <Notice tone="warning" message={strings.catalogImport.inferredColumns} />
      )}
      <NameListNotice
        names={preview.rows
          .filter(({ changes }) => changes?.some(isLargePriceChange))
          .map(({ name }) => name)}
        formatMessage={strings.catalogImport.largeChanges}
      />
      <NameListNotice names={hiddenParts} formatMessage={strings.catalogImport.hiddenContent} />
      <NameListNotice
        names={preview.ignoredHeaders}
        formatMessage={strings.catalogImport.ignoredColumns}
      />
      <NameListNotice
        names={preview.ignoredSheetNames}
        formatMessage={strings.catalogImport.ignoredSheets}
      />
      <NameListNotice
        tone="info"
        names={preview.lineTexts}
        formatMessage={strings.catalogImport.lines}
      />
    </>
  );
}
