/** The second step of the import: every row with its status. The cart changes on confirmation. */
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { FlatList } from 'react-native';

import { EMPTY_BILL, useBillStore } from '../../context/BillImportContext';
import { useToast } from '../../context/ToastContext';
import { useBillReview } from '../../hooks/billImport/useBillReview';
import { strings } from '../../i18n';
import { formatRowCount } from '../../i18n/format';
import { playSuccessHaptic } from '../../services/haptics';
import {
  ActionBar,
  AppButton,
  Caption,
  Chip,
  ChipRow,
  RoundButton,
  Screen,
  useConfirmation,
  useScreenContentStyle,
} from '../ui';
import { BillNotices } from './BillNotices';
import { BillRowCard } from './BillRowCard';
import { BillRowSheet } from './BillRowSheet';

function groupEntries(entries, ignoredRows) {
  const groups = { all: entries, invalid: [], included: [], postponed: [], skipped: [] };
  entries.forEach((entry) => groups[entry.status].push(entry));
  return { ...groups, ignored: ignoredRows.map((row) => ({ row, status: 'ignored' })) };
}

export function BillReview() {
  const router = useRouter();
  const { showToast } = useToast();
  const billStore = useBillStore();
  const review = useBillReview();
  const { confirmAction, confirmationDialog } = useConfirmation();
  const contentStyle = useScreenContentStyle({ hasFooter: true });
  const [selectedFilter, setSelectedFilter] = useState('all');
  const [sheetProps, setSheetProps] = useState(null);
  const groups = groupEntries(review.plan.entries, review.ignoredRows);
  const activeFilter = groups[selectedFilter].length > 0 ? selectedFilter : 'all';
  const hasOverflow = groups.postponed.length > 0;
  const remainingCount = groups.invalid.length + groups.postponed.length;

  function addToCart() {
    review.confirmImport();
    playSuccessHaptic();
    showToast(strings.billImport.added(formatRowCount(groups.included.length)));
    router.dismissTo('/cart');
  }

  async function discardBill() {
    const isConfirmed = await confirmAction({
      title: strings.billImport.discardTitle,
      message: strings.billImport.discardMessage,
      confirmLabel: strings.billImport.discard,
      isDestructive: true,
    });
    if (isConfirmed) billStore.update(() => EMPTY_BILL);
  }

  return (
    <Screen
      title={strings.billImport.reviewTitle}
      backHref="/cart"
      isScrollable={false}
      headerEnd={
        <RoundButton
          icon="trash-outline"
          label={strings.billImport.discard}
          onPress={discardBill}
        />
      }
      header={
        <ChipRow role="radiogroup" aria-label={strings.common.rowStatus}>
          {Object.entries(groups)
            .filter(([, entries]) => entries.length > 0)
            .map(([filter, entries]) => (
              <Chip
                key={filter}
                role="radio"
                label={strings.billImport.filterLabel(
                  strings.billImport.filters[filter],
                  entries.length,
                )}
                isSelected={filter === activeFilter}
                onPress={() => setSelectedFilter(filter)}
              />
            ))}
        </ChipRow>
      }
      footer={
        <ActionBar>
          {remainingCount > 0 && (
            <Caption align="center">
              {strings.billImport.remainder(formatRowCount(remainingCount))}
            </Caption>
          )}
          <AppButton
            label={strings.billImport.confirm(
              groups.included.length > 0 && formatRowCount(groups.included.length),
            )}
            isDisabled={groups.included.length === 0}
            onPress={addToCart}
          />
        </ActionBar>
      }
    >
      <FlatList
        key={activeFilter}
        data={groups[activeFilter]}
        keyExtractor={({ row }) => `${row.sheetName}:${row.rowNumber}:${row.id ?? ''}`}
        windowSize={7}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <BillNotices
            hiddenCounts={review.hiddenCounts}
            hasOverflow={hasOverflow}
            inCartCount={groups.included.filter(({ isInCart }) => isInCart).length}
            unitlessRows={groups.invalid.map(({ row }) => row).filter(({ line }) => !line.unit)}
            onSelectUnit={review.fillMissingUnits}
          />
        }
        renderItem={({ item: entry }) => (
          <BillRowCard
            {...entry}
            isSelectable={hasOverflow}
            onUpdate={review.updateRow}
            onSetIncluded={review.setRowIncluded}
            onOpenSheet={setSheetProps}
            onRestore={review.restoreRow}
          />
        )}
      />
      {sheetProps && (
        <BillRowSheet
          {...sheetProps}
          onUpdate={review.updateRow}
          onClose={() => setSheetProps(null)}
        />
      )}
      {confirmationDialog}
    </Screen>
  );
}
