/** The proposed tier limits above the changes that they give. Nothing is saved before Apply. */
import { useEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useAppTheme } from '../../../context/ThemeContext';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { strings } from '../../../i18n';
import { formatProductCount } from '../../../i18n/format';
import { planTierChanges } from '../../../utils/priceTiers/planTierChanges';
import { tierLimitsFormSchema } from '../../../utils/priceTiers/tierLimits';
import { Checkbox } from '../../form';
import {
  ActionBar,
  Caption,
  Column,
  ErrorNotice,
  Heading,
  Notice,
  OnlineButton,
  ProgressBar,
  Screen,
} from '../../ui';
import { RowList } from '../editing/RowList';
import { TierChangeRow } from './TierChangeRow';
import { TierLimitFields } from './TierLimitFields';

const EMPTY_PLAN = { changes: [], conflictCount: 0, tierCounts: [] };

export function TierProposalEditor({ proposal, saveAction, ...screenProps }) {
  const { spacing } = useAppTheme();
  const { control, trigger } = useSchemaForm(tierLimitsFormSchema, {
    limits: proposal.limits.map(String),
  });
  const limitTexts = useWatch({ control, name: 'limits' });
  const [isReplacing, setIsReplacing] = useState(false);
  const { changes, conflictCount, tierCounts } = useMemo(() => {
    const { data } = tierLimitsFormSchema.safeParse({ limits: limitTexts });
    return data ? planTierChanges(proposal.entries, { ...data, isReplacing }) : EMPTY_PLAN;
  }, [isReplacing, limitTexts, proposal]);
  const { isPending, progress, error } = saveAction;

  // An invalid limit empties the preview, so its error is shown without a submit.
  useEffect(() => {
    trigger();
  }, [limitTexts, trigger]);

  const footer = (
    <ActionBar>
      <ErrorNotice error={error} />
      {isPending && (
        <ProgressBar
          fraction={progress.savedCount / progress.totalCount}
          label={strings.tierProposal.applying}
        />
      )}
      <OnlineButton
        label={strings.tierProposal.apply(formatProductCount(changes.length))}
        isDisabled={changes.length === 0}
        isLoading={isPending}
        onPress={() => saveAction.run(changes)}
      />
    </ActionBar>
  );

  return (
    <Screen {...screenProps} isScrollable={false} footer={footer}>
      <RowList
        screenOptions={{ hasFooter: true }}
        data={changes}
        keyExtractor={({ product }) => product.id}
        renderItem={({ item }) => <TierChangeRow change={item} />}
        ListHeaderComponent={
          <Column gap="sm" style={{ paddingBottom: spacing.sm }}>
            <TierLimitFields control={control} tierCounts={tierCounts} />
            {proposal.unpricedCount > 0 && (
              <Notice
                tone="warning"
                message={strings.tierProposal.unpriced(formatProductCount(proposal.unpricedCount))}
              />
            )}
            {conflictCount > 0 && (
              <Checkbox
                label={strings.tierProposal.replaceTiers(formatProductCount(conflictCount))}
                isChecked={isReplacing}
                onChange={setIsReplacing}
              />
            )}
            <Heading>{strings.tierProposal.changes}</Heading>
          </Column>
        }
        ListEmptyComponent={<Caption>{strings.tierProposal.noChanges}</Caption>}
      />
    </Screen>
  );
}
