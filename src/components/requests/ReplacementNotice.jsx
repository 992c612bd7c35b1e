/** Links a request to the copy that replaced it and to the request that it replaces. */
import { useRouter } from 'expo-router';

import { strings } from '../../i18n';
import { isolateLtr } from '../../i18n/numbers';
import { Notice } from '../ui';

/** `basePath` is the route of the viewer's request screen. */
export function ReplacementNotice({ request, basePath }) {
  const router = useRouter();
  const renderLink = (requestId, number, formatMessage) =>
    requestId && (
      <Notice
        tone="info"
        icon="swap-horizontal-outline"
        message={formatMessage(isolateLtr(number))}
        action={{
          label: strings.requests.open,
          onPress: () => router.replace(`${basePath}/${requestId}`),
        }}
      />
    );
  return (
    <>
      {renderLink(
        request.replacedByRequestId,
        request.replacedByNumber,
        strings.replacement.replacedBy,
      )}
      {renderLink(request.replacesRequestId, request.replacesNumber, strings.replacement.replaces)}
    </>
  );
}
