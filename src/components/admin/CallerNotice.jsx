/** Recognizes the phone of a phone request, fills in the caller's details, and shows their history. */
import { useCallerRecognition } from '../../hooks/dashboard/useCallerRecognition';
import { strings } from '../../i18n';
import { HistoryNotice } from './request/CustomerHistory';

export function CallerNotice({ form }) {
  const history = useCallerRecognition(form);
  if (!history?.contact) return null;
  return (
    <HistoryNotice
      history={history}
      label={strings.customerHistory.recognized(history.contact.name)}
    />
  );
}
