import { useGridColumnCount } from '../../hooks/layout/useGridColumnCount';
import { strings } from '../../i18n';
import { Column, Row, SkeletonBlock } from '../ui';

export function CardGridSkeleton({ cardHeight = 250 }) {
  const columnCount = useGridColumnCount();
  return (
    <Row gap="gutter" role="progressbar" aria-label={strings.common.loading}>
      {Array.from({ length: columnCount }, (_, index) => (
        <Column key={index} gap="gutter" isFlexible>
          <SkeletonBlock height={cardHeight} />
          <SkeletonBlock height={cardHeight} />
        </Column>
      ))}
    </Row>
  );
}
