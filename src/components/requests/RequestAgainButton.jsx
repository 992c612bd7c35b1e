/** Puts a request's lines back in the cart. It asks first when a line would be skipped or merged. */
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useCatalog, useIsCatalogKnown } from '../../context/CatalogContext';
import { useLineList } from '../../context/LineListContext';
import { useIsQuoteCartLoaded } from '../../context/QuoteCartContext';
import { useToast } from '../../context/ToastContext';
import { getErrorText, strings } from '../../i18n';
import { formatLineCount } from '../../i18n/format';
import { playSuccessHaptic } from '../../services/haptics';
import { addRequestedLines } from '../../utils/quoteCart/addRequestedLines';
import { Sheet } from '../sheet';
import { AppButton, AppText, Card, Notice } from '../ui';
import { RequestLine } from './RequestLine';

function PreviewSheet({ preview, onConfirm, onBrowse, onClose }) {
  const { addedCount, hasMergedLines, skippedLines } = preview;
  return (
    <Sheet
      title={strings.requests.requestAgain}
      subtitle={
        addedCount > 0
          ? strings.requests.addableLines(formatLineCount(addedCount))
          : strings.requests.noAddableLines
      }
      footer={
        addedCount > 0 ? (
          <AppButton label={strings.cart.addToCart} onPress={onConfirm} />
        ) : (
          <AppButton label={strings.common.browseCatalog} onPress={onBrowse} />
        )
      }
      onClose={onClose}
    >
      {hasMergedLines && <Notice tone="info" message={strings.requests.mergedLines} />}
      {skippedLines.length > 0 && (
        <>
          <AppText variant="label">{strings.requests.skippedLines}</AppText>
          <Card isDivided role="list" aria-label={strings.requests.skippedLines}>
            {skippedLines.map(({ line, errorCode }) => (
              <RequestLine key={line.id} line={line}>
                <AppText variant="label" color="error">
                  {getErrorText(errorCode)}
                </AppText>
              </RequestLine>
            ))}
          </Card>
        </>
      )}
    </Sheet>
  );
}

export function RequestAgainButton({ request }) {
  const router = useRouter();
  const productsById = useCatalog((catalog) => catalog.productsById);
  const isCatalogKnown = useIsCatalogKnown();
  const isCartLoaded = useIsQuoteCartLoaded();
  const { getLines, updateLines } = useLineList();
  const { showToast } = useToast();
  const [preview, setPreview] = useState(null);
  const computeResult = () => addRequestedLines(getLines(), request.items, productsById);

  function openTab(href) {
    setPreview(null);
    router.dismissTo(href);
  }

  function applyResult({ lines, addedCount }) {
    updateLines(() => lines);
    playSuccessHaptic();
    showToast(strings.requests.addedToCart(formatLineCount(addedCount)));
    openTab('/cart');
  }

  function handlePress() {
    const result = computeResult();
    if (result.skippedLines.length > 0 || result.hasMergedLines) setPreview(result);
    else applyResult(result);
  }

  return (
    <>
      <AppButton
        variant="secondary"
        icon="repeat"
        label={strings.requests.requestAgain}
        isDisabled={!isCatalogKnown || !isCartLoaded}
        onPress={handlePress}
      />
      {preview && (
        <PreviewSheet
          preview={preview}
          onConfirm={() => applyResult(computeResult())}
          onBrowse={() => openTab('/catalog')}
          onClose={() => setPreview(null)}
        />
      )}
    </>
  );
}
