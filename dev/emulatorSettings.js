/** Addresses of the Firebase emulators. CommonJS, so that Node, Jest and Playwright can load it. */
const { emulators } = require('../firebase.dev.json');

const EMULATOR_PROJECT_ID = 'demo-marmar';
const EMULATOR_HOST = '127.0.0.1';

/** MARMAR_PORT_OFFSET shifts every port, so that two emulator suites can run side by side. */
function getPortOffset() {
  return Number(process.env.MARMAR_PORT_OFFSET ?? 0);
}

/** `name` is auth, firestore or functions. */
function getEmulatorPort(name) {
  return emulators[name].port + getPortOffset();
}

function getEmulatorAddress(name) {
  return `${EMULATOR_HOST}:${getEmulatorPort(name)}`;
}

function getFunctionUrl(functionName) {
  return `http://${getEmulatorAddress('functions')}/${EMULATOR_PROJECT_ID}/us-central1/${functionName}`;
}

module.exports = {
  EMULATOR_HOST,
  EMULATOR_PROJECT_ID,
  getEmulatorAddress,
  getEmulatorPort,
  getFunctionUrl,
  getPortOffset,
};
