/** Switches between an offer's alternatives and optional lines. `onChange` gets the new `lineIds`. */
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProduct } from '../../context/CatalogContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatMoney, joinDetails } from '../../i18n/format';
import { formatLineAspects } from '../../i18n/lineText';
import { preventWrapping } from '../../i18n/numbers';
import { describeChoices } from '../../utils/offer/describeChoices';
import { StoneImage } from '../catalog/StoneImage';
import { AppIcon, AppText, Caption, Column, PressableScale } from '../ui';
import { ServiceIcon } from './ServiceIcon';

function formatDifference(difference) {
  if (difference === 0) return strings.offerChoices.samePrice;
  const { dearer, cheaper } = strings.offerChoices;
  return (difference > 0 ? dearer : cheaper)(preventWrapping(formatMoney(Math.abs(difference))));
}

// Memoized, so that a switch renders the content of only the answers that it changes.
const AnswerContent = memo(function AnswerContent({
  role,
  label,
  productId,
  detailsText,
  isSelected,
}) {
  const styles = useThemedStyles(createStyles);
  const product = useProduct(productId);
  return (
    <>
      {productId ? (
        <StoneImage imageKey={product?.imageKeys[0]} size={48} />
      ) : (
        role === 'checkbox' && <ServiceIcon />
      )}
      <Column isFlexible>
        <AppText variant="strong" isVerbatim>
          {label}
        </AppText>
        <Caption>{detailsText}</Caption>
      </Column>
      <View style={[styles.mark, styles[role], isSelected && styles.selectedMark]}>
        {isSelected && <AppIcon name="checkmark" size={14} color="onPrimary" />}
      </View>
    </>
  );
});

function AnswerRow({ role, answer: { label, line, isSelected }, details, onPress }) {
  const styles = useThemedStyles(createStyles);
  return (
    <PressableScale
      role={role}
      aria-label={joinDetails([label, ...details])}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.answer, isSelected && styles.selectedAnswer]}
    >
      <AnswerContent
        {...{ role, label, isSelected }}
        productId={line?.productId}
        detailsText={details.filter(Boolean).join('\n')}
      />
    </PressableScale>
  );
}

function AlternativeGroup({ choice: { title, answers }, onChange }) {
  return (
    <Column gap="sm" role="radiogroup" aria-label={title}>
      <AppText variant="label">{title}</AppText>
      {answers.map((answer, index) => (
        <AnswerRow
          key={index}
          role="radio"
          answer={answer}
          details={[
            answer.aspectsText,
            index === 0 ? strings.offerChoices.included : formatDifference(answer.difference),
          ]}
          onPress={() => onChange(answer.lineIds)}
        />
      ))}
    </Column>
  );
}

export function OfferChoices({ offer, lineIds, onChange }) {
  const choices = useMemo(() => describeChoices(offer, lineIds), [lineIds, offer]);
  const additions = choices.filter(({ type }) => type !== 'alternative');
  return (
    <>
      {choices
        .filter(({ type }) => type === 'alternative')
        .map((choice) => (
          <AlternativeGroup key={choice.id} choice={choice} onChange={onChange} />
        ))}
      {additions.length > 0 && (
        <Column gap="sm" role="group" aria-label={strings.offerChoices.additions}>
          <AppText variant="label">{strings.offerChoices.additions}</AppText>
          {additions.map(({ id, answers: [omission, addition] }) => (
            <AnswerRow
              key={id}
              role="checkbox"
              answer={addition}
              details={[
                formatDifference(addition.difference),
                addition.line?.unit && formatLineAspects(addition.line, ['quantity']),
              ]}
              onPress={() => onChange((addition.isSelected ? omission : addition).lineIds)}
            />
          ))}
        </Column>
      )}
    </>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    answer: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.gutter,
      padding: spacing.sm,
      paddingEnd: spacing.gutter,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    selectedAnswer: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    mark: {
      width: 22,
      height: 22,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.fieldBorder,
    },
    radio: { borderRadius: radii.round },
    checkbox: { borderRadius: radii.xs },
    selectedMark: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
