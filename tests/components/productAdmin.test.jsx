import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';

import { photoLibrary } from '../../src/services/photoLibrary';
import { pressControl } from './support/interactions';
import { createStaffServices, renderApp } from './support/renderApp';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() } }));

const HEIC_PHOTO = {
  uri: 'file:///1.heic',
  fileName: '1.HEIC',
  mimeType: 'image/heic',
  width: 3024,
  height: 4032,
  fileSize: 2_000_000,
};

const pressSystemBack = () =>
  act(async () =>
    Platform.OS === 'android' ? DeviceEventEmitter.emit('hardwareBackPress') : router.back(),
  );

async function openProductForm() {
  const services = renderApp('/admin/products', {
    ...createStaffServices(),
    priceApi: { fetchPrices: async () => new Map(), watchLatestAdjustment: () => {} },
    adminApi: {},
    mediaStore: {
      urlFor: (key) => `https://images.test/${key}`,
      upload: jest.fn(async () => 'uploaded'),
    },
    photoLibrary,
  });
  await pressControl('تعديل أحمر أسوان');
  await screen.findByLabelText('اسم الخامة');
  return services;
}

test('the system back action asks before discarding an edit', async () => {
  await openProductForm();
  fireEvent.changeText(screen.getByLabelText('اسم الخامة'), 'أحمر');
  await pressSystemBack();
  await pressControl('متابعة التعديل');
  expect(screen.getByLabelText('اسم الخامة')).toHaveDisplayValue('أحمر');

  await pressSystemBack();
  await pressControl('تجاهل');
  await screen.findByRole('button', { name: 'تعديل أحمر أسوان' });
  expect(screen).toHavePathname('/admin/products');
});

test('a HEIC photo is uploaded as a reduced JPEG, and photos over a limit are never decoded', async () => {
  const image = {
    width: 3024,
    height: 4032,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ base64: 'AAAA' })),
  };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchImageLibraryAsync.mockResolvedValue({
    assets: [
      { ...HEIC_PHOTO, uri: 'file:///2.heic', fileSize: 20_000_001 },
      { ...HEIC_PHOTO, uri: 'file:///3.heic', width: 12_000, height: 9000 },
      HEIC_PHOTO,
    ],
  });
  const { mediaStore } = await openProductForm();
  await pressControl('إضافة صور');

  await screen.findByLabelText('إزالة الصورة 3');
  expect(screen.getByText('حجم الصورة أكبر من 20 ميجابايت.')).toBeOnTheScreen();
  expect(screen.getByText('دقة الصورة أكبر من 65 ميجابكسل.')).toBeOnTheScreen();
  expect(ImageManipulator.manipulate.mock.calls).toEqual([[HEIC_PHOTO.uri]]);
  expect(context.resize).toHaveBeenCalledWith({ height: 1600 });
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(mediaStore.upload).toHaveBeenCalledWith({ base64: 'AAAA', mimeType: 'image/jpeg' });
});
