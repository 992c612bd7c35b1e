import { formatDate } from './format';
import { strings } from './index';

/** Returns the delivery fields that `request` has, as rows of a DetailTable with an `icon`. */
export const listDeliveryRows = ({ installation, neededByDate, siteAddress }) =>
  [
    {
      icon: 'construct-outline',
      label: strings.delivery.installation,
      value: strings.installationOptions[installation],
    },
    {
      icon: 'calendar-outline',
      label: strings.delivery.neededByDate,
      value: neededByDate && formatDate(neededByDate),
    },
    {
      icon: 'location-outline',
      label: strings.delivery.siteAddress,
      value: siteAddress,
      isVerbatim: true,
    },
  ].filter(({ value }) => value);
