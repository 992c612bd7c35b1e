import { getEmulatorPort } from '../../../dev/emulatorSettings.js';
import { createEmulatorConfig, listEmulatorPorts } from '../../../scripts/lib/emulatorConfig.cjs';

const APP_EMULATOR_NAMES = ['auth', 'firestore', 'functions'];

function createConfigAtOffset(offset, host = '127.0.0.1') {
  jest.replaceProperty(process, 'env', { MARMAR_PORT_OFFSET: String(offset) });
  return createEmulatorConfig(APP_EMULATOR_NAMES, host);
}

afterEach(() => jest.restoreAllMocks());

test('shifts every port that the Firebase CLI listens on', () => {
  expect(listEmulatorPorts(createConfigAtOffset(400))).toEqual([
    { name: 'auth', port: 9499 },
    { name: 'firestore', port: 8480 },
    { name: 'functions', port: 5401 },
    { name: 'hub', port: 13800 },
    { name: 'logging', port: 15900 },
    { name: 'eventarc', port: 17699 },
    { name: 'tasks', port: 19899 },
    { name: 'firestore websocket', port: 11550 },
  ]);
});

test.each(APP_EMULATOR_NAMES)('starts %s on the port that clients connect to', (name) => {
  expect(createConfigAtOffset(10).emulators[name].port).toBe(getEmulatorPort(name));
});

test('gives no port to two emulators at any offsets from 0 to 1,000', () => {
  const ports = Array.from({ length: 1001 }, (_, offset) => createConfigAtOffset(offset))
    .flatMap(listEmulatorPorts)
    .map(({ port }) => port);
  expect(new Set(ports).size).toBe(ports.length);
});

test("exposes only the app's emulators to the local network", () => {
  const { emulators } = createConfigAtOffset(0, '0.0.0.0');
  const exposedNames = Object.keys(emulators).filter(
    (name) => emulators[name].port && emulators[name].host !== '127.0.0.1',
  );
  expect(exposedNames).toEqual(APP_EMULATOR_NAMES);
});
