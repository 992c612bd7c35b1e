import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { TextField } from '../../src/components/ui/TextField';
import { createStaffServices, createConstantWatcher, renderApp } from './support/renderApp';

jest.mock('../../src/components/ui/TextField', () => {
  const actual = jest.requireActual('../../src/components/ui/TextField');
  return { ...actual, TextField: jest.fn(actual.TextField) };
});

async function openRequest(lineCount) {
  const items = Array.from({ length: lineCount }, (_, index) => ({
    productId: 'galala',
    productName: `خامة ${index}`,
    unit: 'm2',
    quantity: 10,
    thicknessMm: 20,
  }));
  const request = {
    id: 'r1',
    number: 'Q-000001',
    status: 'submitted',
    revision: 1,
    statusHistory: [],
    items,
  };
  renderApp('/admin/requests/r1', {
    ...createStaffServices(),
    requestApi: { watchRequest: createConstantWatcher(request) },
    inboxApi: { watchInternalDocument: createConstantWatcher({ revision: 0 }) },
    adminApi: { watchStaffProfiles: createConstantWatcher([]) },
    priceApi: { fetchPrices: async () => new Map([['galala', { 20: 100 }]]) },
    requestActionsApi: { saveOfferDraft: async () => ({ internalRevision: 1 }) },
  });
  await screen.findByLabelText('سعر الوحدة: خامة 0');
}

test('typing a price in one of 30 lines updates the total and renders no other field', async () => {
  await openRequest(30);
  const label = 'سعر الوحدة: خامة 1';
  const typePrice = (text) =>
    act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  await typePrice('2');
  TextField.mockClear();
  await typePrice('250');

  expect(new Set(TextField.mock.calls.map(([props]) => props.label))).toEqual(new Set([label]));
  expect(screen.getAllByText('31,500 ج.م')).toHaveLength(2);
});

test("sets the validity date with the system's picker", async () => {
  await openRequest(1);
  fireEvent.press(screen.getByLabelText(/^سارٍ حتى:/));
  const pickerProps =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  await act(async () => pickerProps.onValueChange({}, new Date(2099, 2, 15, 23, 30)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByLabelText('اختيار'));

  expect(await screen.findByText('15 مارس 2099')).toBeOnTheScreen();
});
