/** The terms that `offer` was sent with, or nothing. */
import { useServices } from '../../context/ServicesContext';
import { strings } from '../../i18n';
import { useFetch } from '../../state/useFetch';
import { AppText, Caption, Column } from '../ui';

export function OfferTerms({ offer }) {
  const { requestApi } = useServices();
  // An offer of version 1.1.0 has no `company` until it is migrated.
  const companyAtUpgrade = useFetch(!offer.company, requestApi.fetchCompanyAtUpgrade);
  const terms = (offer.company ?? companyAtUpgrade.data)?.offerTerms;
  if (!terms) return null;
  return (
    <Column role="group" aria-label={strings.offerDocument.terms}>
      <AppText variant="label">{strings.offerDocument.terms}</AppText>
      <Caption isVerbatim>{terms}</Caption>
    </Column>
  );
}
