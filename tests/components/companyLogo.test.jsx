import { screen } from 'expo-router/testing-library';

import { pressControl, typeText } from './support/interactions';
import { createStaffServices, renderApp } from './support/renderApp';

test('the company details are saved with the logo, and not while its upload has failed', async () => {
  const { adminApi } = renderApp('/admin/company', {
    ...createStaffServices('admin'),
    adminApi: { saveCompanySettings: jest.fn(async () => ({ revision: 1 })) },
    photoLibrary: {
      pickPhotos: async () => [{ uri: 'file:///logo.png' }],
      preparePhoto: async () => ({ base64: 'AAAA', mimeType: 'image/webp' }),
    },
    mediaStore: {
      urlFor: (imageKey) => `https://images.test/${imageKey}`,
      upload: jest.fn().mockRejectedValueOnce({ code: 'unreachable' }).mockResolvedValue('logo'),
    },
  });
  await typeText('اسم الشركة', 'مرمر');
  await pressControl('اختيار صورة');
  await screen.findByRole('button', { name: 'إعادة المحاولة' });
  expect(screen.getByRole('button', { name: 'حفظ' })).toBeDisabled();

  await pressControl('إعادة المحاولة');
  await screen.findByRole('button', { name: 'إزالة الشعار' });
  await pressControl('حفظ');
  expect(adminApi.saveCompanySettings.mock.calls).toMatchObject([
    [{ settings: { name: 'مرمر', logoImageKey: 'logo' } }],
  ]);
});
