import { strings } from '../../../i18n';
import { formatNumber } from '../../../i18n/numbers';
import { AppText } from '../../ui';

const MAX_CELL_LENGTH = 120;

export function formatCell(cell = '') {
  if (typeof cell === 'number') return formatNumber(cell);
  return cell.length > MAX_CELL_LENGTH ? `${cell.slice(0, MAX_CELL_LENGTH)}…` : cell;
}

export function FieldChange({ header, previousCell, nextCell }) {
  const cells = [previousCell, nextCell];
  const texts = cells.map((cell) => formatCell(cell) || strings.catalogImport.emptyValue);
  return (
    <AppText variant="caption" isVerbatim={cells.every((cell) => typeof cell === 'string')}>
      <AppText variant="label">{header}: </AppText>
      {strings.catalogImport.change(...texts)}
    </AppText>
  );
}
