/** An offer's choices as text, for a customer who has only the document and the message. */
import { priceSelection, roundToHundredths } from '@marmar/domain';

import { strings } from '../../i18n';
import { formatLineTitle } from '../../i18n/lineText';
import { describeChoices } from './describeChoices';

const MAX_COMBINATION_COUNT = 8;

export const getLineNumber = ({ lines }, lineId) => lines.findIndex(({ id }) => id === lineId) + 1;

/** The line number tells apart two answers of one stone, such as its two thicknesses. */
function formatAnswer(offer, { label, line }) {
  if (!line) return label;
  const [title, lineNumber] = [formatLineTitle(line), getLineNumber(offer, line.id)];
  if (line.baseLineId)
    return strings.offerVariants.alternativeLine(
      title,
      lineNumber,
      getLineNumber(offer, line.baseLineId),
    );
  const lineText = strings.offerVariants.line(title, lineNumber);
  return line.isOptional ? strings.offerVariants.withLine(lineText) : lineText;
}

const listAnswerGroups = (offer, selectedLineIds) =>
  describeChoices(offer, selectedLineIds).map((choice) =>
    choice.answers.map((answer) => ({ ...answer, label: formatAnswer(offer, answer) })),
  );

const canListCombinations = (answerGroups) =>
  answerGroups.reduce((count, answers) => count * answers.length, 1) <= MAX_COMBINATION_COUNT;

const listCombinations = (answerGroups) =>
  answerGroups.reduce(
    (combinations, answers) =>
      combinations.flatMap((combination) => answers.map((answer) => [...combination, answer])),
    [[]],
  );

const omitDefaultAnswers = (answerGroups) => answerGroups.flatMap((answers) => answers.slice(1));

const formatAnswers = (answers) =>
  answers.map(({ label }) => label).join('، ') || strings.offerVariants.base;

/** Says what the total of `selection` includes, or returns null for an offer without choices. */
export function formatSelection(offer, { selectedLineIds, isChosen }) {
  const answerGroups = listAnswerGroups(offer, selectedLineIds);
  if (answerGroups.length === 0) return null;
  const answers = canListCombinations(answerGroups)
    ? answerGroups.flat()
    : omitDefaultAnswers(answerGroups);
  const title = isChosen
    ? strings.offerVariants.chosenSelection
    : strings.offerVariants.pricedSelection;
  return `${title}: ${formatAnswers(answers.filter(({ isSelected }) => isSelected))}`;
}

/**
 * Returns `{ variants, instruction }`, or null for an offer without choices. A variant is
 * `{ number, label, selectedLineIds, total, difference }`, and the first is the empty selection.
 * The others are all combinations of answers, or past MAX_COMBINATION_COUNT each answer alone.
 */
export function describeVariants(offer) {
  const answerGroups = listAnswerGroups(offer);
  if (answerGroups.length === 0) return null;
  const isExhaustive = canListCombinations(answerGroups);
  const combinations = isExhaustive
    ? listCombinations(answerGroups)
    : [[], ...omitDefaultAnswers(answerGroups).map((answer) => [answer])];
  return {
    instruction: isExhaustive ? strings.offerVariants.chooseOne : strings.offerVariants.chooseAny,
    variants: combinations.map((answers, index) => {
      const lineIds = answers.flatMap((answer) => answer.lineIds);
      const { selectedLineIds, total } = priceSelection(offer, lineIds);
      return {
        number: index + 1,
        label: formatAnswers(answers),
        selectedLineIds,
        total,
        difference: roundToHundredths(total - offer.total),
      };
    }),
  };
}
