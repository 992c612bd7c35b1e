/** The lines of a request as they were sent. `renderDetails(line)` adds to each one. */
import { strings } from '../../i18n';
import { Card } from '../ui';
import { RequestLine } from './RequestLine';

export function RequestLineList({
  lines,
  label = strings.requests.lines,
  titleEnd,
  renderDetails,
}) {
  if (lines.length === 0) return null;
  return (
    <Card isDivided role="list" aria-label={label}>
      {lines.map((line) => (
        <RequestLine key={line.id} line={line} titleEnd={titleEnd}>
          {renderDetails?.(line)}
        </RequestLine>
      ))}
    </Card>
  );
}
