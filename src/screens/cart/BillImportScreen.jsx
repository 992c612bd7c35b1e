/** Import of a bill of quantities into the cart. It runs on the device. */
import { BillReview } from '../../components/billImport/BillReview';
import { BillSource } from '../../components/billImport/BillSource';
import { useBillStore } from '../../context/BillImportContext';
import { useStoreSelector } from '../../state/useStoreSelector';

export function BillImportScreen() {
  const hasRows = useStoreSelector(useBillStore(), (state) => state.value.rows.length > 0);
  return hasRows ? <BillReview /> : <BillSource />;
}
