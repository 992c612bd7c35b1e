import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Image, Platform } from 'react-native';

import { photoLibrary } from '../../src/services/photoLibrary';
import { pressControl } from './support/interactions';
import { createConstantWatcher, createStaffServices, renderApp } from './support/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

function renderAsAdmin(url) {
  const services = createStaffServices();
  renderApp(url, {
    ...services,
    authApi: { ...services.authApi, fetchRoleClaim: async () => 'admin' },
    profileApi: {
      watchProfile: createConstantWatcher({
        id: 'staff',
        name: 'مدير',
        email: 'staff@marmar.test',
        role: 'admin',
      }),
    },
    priceApi: { fetchPrices: async () => new Map(), watchLatestAdjustment: () => {} },
    adminApi: { createDocumentId: () => 'created' },
    photoLibrary,
  });
}

test('bulk photos come from a picker that keeps file names, and other files are skipped', async () => {
  jest.spyOn(Image, 'getSize').mockImplementation((uri, onSuccess) => onSuccess(800, 600));
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///1', fileName: 'رخام جلالة.jpg' }],
  });
  getDocumentAsync.mockResolvedValue({
    assets: [
      { uri: 'file:///1', name: 'رخام جلالة.jpg', mimeType: 'image/jpeg' },
      { uri: 'file:///2', name: 'Thumbs.db' },
    ],
  });
  renderAsAdmin('/admin/products/photos');
  await pressControl('اختيار الصور');

  await screen.findByRole('button', { name: 'رفع الصور (1)' });
  const isAndroid = Platform.OS === 'android';
  expect(getDocumentAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  expect(screen.queryAllByText(/ليست صورًا.*Thumbs\.db/)).toHaveLength(isAndroid ? 1 : 0);
});

test.each([
  ['product', '/admin/products', 'تعديل أحمر أسوان', 'اسم الخامة', 'الجلاله', 'جلالة · لامع'],
  ['category', '/admin/categories', 'قسم جديد', 'اسم القسم', 'رخام مصرى', 'رخام مصري'],
])(
  'warns of a %s name that is taken in another spelling',
  async (_, url, button, label, name, duplicateText) => {
    renderAsAdmin(url);
    await pressControl(button);
    const nameField = await screen.findByLabelText(label);
    expect(screen.queryByText(/بهذا الاسم/)).toBeNull();
    fireEvent.changeText(nameField, name);
    expect(await screen.findByText(new RegExp(`بهذا الاسم: ${duplicateText}`))).toBeOnTheScreen();
  },
);
