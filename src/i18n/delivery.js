import { MAX_ADDRESS_LENGTH } from '@marmar/domain/constants';

export const delivery = {
  title: 'التوريد والتركيب',
  hint: 'الموعد وعنوان الموقع، لعرض سعر أدق',
  installation: 'نطاق العمل',
  neededByDate: 'موعد التوريد',
  siteAddress: 'عنوان الموقع',
  siteAddressHint: 'الحي والشارع والدور، لحساب النقل والرفع.',
  bothPricesHint: 'نرسل سعر التوريد وحده وسعره مع التركيب، وتختار.',
};

export const installationOptions = {
  supply_only: 'توريد فقط',
  with_installation: 'توريد وتركيب',
  both: 'بالتركيب وبدونه',
};

export const deliveryErrors = {
  'needed-by-invalid': 'اختر التاريخ من التقويم',
  'needed-by-past': 'مضى هذا الموعد. اختر اليوم أو يومًا بعده',
  'address-too-long': `الحد الأقصى ${MAX_ADDRESS_LENGTH} حرف`,
};
