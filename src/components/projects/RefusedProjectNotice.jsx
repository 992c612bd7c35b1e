/** Tells of a project that was refused after the user had switched to another. */
import { useQuoteCart } from '../../context/QuoteCartContext';
import { useListUpdate } from '../../hooks/cart/useListUpdate';
import { strings } from '../../i18n';
import { formatListName, selectList } from '../../utils/quoteCart/projects';
import { Notice } from '../ui';

export function RefusedProjectNotice() {
  const applyUpdate = useListUpdate();
  const list = useQuoteCart(({ lists, cartListId }) =>
    lists.find(({ id, checkout }) => id !== cartListId && checkout?.errorCode),
  );
  if (!list) return null;
  return (
    <Notice
      tone="warning"
      message={strings.projects.refusedNotice(formatListName(list))}
      action={{
        label: strings.common.show,
        onPress: () => applyUpdate(selectList, list.id),
      }}
    />
  );
}
