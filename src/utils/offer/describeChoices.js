/** The customer's choices in an offer, as the screens and the offer document present them. */
import {
  answerChoice,
  listChangedAspects,
  listChoiceAnswers,
  listOfferChoices,
  priceSelection,
  roundToHundredths,
} from '@marmar/domain';

import { strings } from '../../i18n';
import { formatQuantity, joinDetails } from '../../i18n/format';
import { formatLineAspects, formatLineTitle } from '../../i18n/lineText';

const getLineName = (line) => line.productName ?? line.label;

/** Two answers can have one stone, so each states the other aspects in which any of them differ. */
function describeAlternative({ baseLine, lines }) {
  const changedAspects = lines.flatMap((line) => listChangedAspects(line, baseLine));
  const aspects = [...new Set(changedAspects)].filter((aspect) => aspect !== 'substitute');
  return {
    title: joinDetails([
      strings.purposes[baseLine.purpose] ?? getLineName(baseLine),
      formatQuantity(baseLine),
    ]),
    answers: [baseLine, ...lines].map((line) =>
      line.kind === 'unavailable'
        ? { label: strings.offerChoices.without(getLineName(line)) }
        : { label: getLineName(line), line, aspectsText: formatLineAspects(line, aspects) },
    ),
  };
}

/** Each returns the `title`, and a `{ label, line?, aspectsText? }` per `listChoiceAnswers`. */
const CHOICE_DESCRIBERS = {
  alternative: describeAlternative,
  option: ({ lines: [line] }) => ({
    title: formatLineTitle(line),
    answers: [
      { label: strings.offerChoices.without(formatLineTitle(line)) },
      { label: formatLineTitle(line), line },
    ],
  }),
  installation: () => ({
    title: strings.offerChoices.installation,
    answers: [
      { label: strings.offerChoices.withoutInstallation },
      { label: strings.offerChoices.withInstallation },
    ],
  }),
};

/**
 * Lists `{ id, type, title, answers }`. An answer has `label`, `line?` and `isSelected`, the whole
 * selection's `lineIds` and `total` once it is chosen, and its `difference` from the first answer.
 */
export function describeChoices(offer, selectedLineIds = []) {
  return listOfferChoices(offer).map((choice) => {
    const { title, answers } = CHOICE_DESCRIBERS[choice.type](choice);
    const answerIds = listChoiceAnswers(choice);
    const selections = answerIds.map((ids) => answerChoice(selectedLineIds, choice, ids));
    const totals = selections.map((lineIds) => priceSelection(offer, lineIds).total);
    const selectedIndex = answerIds.findIndex((ids) =>
      ids.some((id) => selectedLineIds.includes(id)),
    );
    return {
      id: choice.id,
      type: choice.type,
      title,
      answers: answers.map((answer, index) => ({
        ...answer,
        isSelected: index === Math.max(0, selectedIndex),
        lineIds: selections[index],
        total: totals[index],
        difference: roundToHundredths(totals[index] - totals[0]),
      })),
    };
  });
}
