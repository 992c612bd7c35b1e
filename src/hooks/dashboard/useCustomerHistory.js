import { useServices } from '../../context/ServicesContext';
import { useFetch } from '../../state/useFetch';

/** The result of `customerApi.fetchHistory`. `data` never belongs to an earlier `phoneKey`. */
export function useCustomerHistory({ phoneKey, userId, excludedId }) {
  const { customerApi } = useServices();
  const resource = useFetch(phoneKey && `${phoneKey}/${userId}`, async () => ({
    ...(await customerApi.fetchHistory({ phoneKey, userId, excludedId })),
    phoneKey,
  }));
  return phoneKey && resource.data?.phoneKey === phoneKey
    ? resource
    : { ...resource, data: undefined };
}
