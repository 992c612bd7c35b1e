/** The answer that `lineIds` gives to each of an offer's choices, or nothing when it has none. */
import { useMemo } from 'react';

import { strings } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { describeChoices } from '../../utils/offer/describeChoices';
import { AppIcon, AppText, Caption, Column, Row } from '../ui';

const formatAnswer = ({ label, aspectsText }) => joinDetails([label, aspectsText]);

export function SelectionSummary({ offer, lineIds }) {
  const choices = useMemo(() => describeChoices(offer, lineIds), [lineIds, offer]);
  if (choices.length === 0) return null;
  return (
    <Column gap="xs" role="list" aria-label={strings.offerChoices.selection}>
      {choices.map(({ id, type, title, answers }) => (
        <Row key={id} role="listitem">
          <AppIcon name="checkmark" size={18} color="primary" />
          <Row isFlexible isWrapping style={{ rowGap: 0 }}>
            <AppText variant="strong" isVerbatim style={{ flexShrink: 1 }}>
              {formatAnswer(answers.find(({ isSelected }) => isSelected))}
            </AppText>
            <Caption>{type === 'alternative' && title}</Caption>
          </Row>
        </Row>
      ))}
    </Column>
  );
}
