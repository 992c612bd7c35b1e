import { act, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';

import { createOutputFile } from '../../../src/services/files';
import { createEmitter } from '../../../src/utils/createEmitter';
import { createMemoryStorage } from '../../support/createMemoryStorage';
import { createStaffServices, renderApp } from '../support/renderApp';

const USER_KEYS = [
  'marmar.offerSelections',
  'marmar.account.unreadable',
  'marmar.requestEdits.unreadable',
];

function createCachedFile(...segments) {
  const file = new File(Paths.cache, ...segments);
  file.create({ intermediates: true });
  return file;
}

test("sign-out deletes the user's files and entries, and keeps other cached files", async () => {
  const files = [
    createOutputFile('Q-000123.pdf'),
    createCachedFile('DocumentPicker', 'plan.dwg'),
    createCachedFile('font.ttf'),
  ];
  const storage = createMemoryStorage();
  for (const key of USER_KEYS) await storage.setItem(key, 'stored');
  const readEntries = () => Promise.all(USER_KEYS.map((key) => storage.getItem(key)));
  const userEmitter = createEmitter();
  const { authApi, ...services } = createStaffServices();
  function watchUser(onData) {
    authApi.watchUser(onData);
    return userEmitter.subscribe(onData);
  }
  renderApp('/', { ...services, storage, authApi: { ...authApi, watchUser } });

  await screen.findByRole('button', { name: 'لوحة التحكم' });
  expect(files.map((file) => file.exists)).toEqual([true, true, true]);
  expect(await readEntries()).toEqual(['stored', 'stored', 'stored']);

  await act(async () => userEmitter.emit(null));
  await waitFor(async () => expect(await readEntries()).toEqual([null, null, null]));
  expect(files.map((file) => file.exists)).toEqual([false, false, true]);
});
