/** The production app.json with asset paths rebased and the emulators as its Firebase project. */
const { expo: productionConfig } = require('../app.json');
const { emulators } = require('../firebase.dev.json');

const portOffset = Number(process.env.MARMAR_PORT_OFFSET ?? 0);
const getPort = (emulatorName) => emulators[emulatorName].port + portOffset;

module.exports = {
  ...JSON.parse(JSON.stringify(productionConfig).replaceAll('"./assets/', '"../assets/')),
  platforms: ['android', 'ios', 'web'],
  extra: {
    // Expo Go runs no config plugin, and reads the layout direction from here.
    supportsRTL: true,
    forcesRTL: true,
    firebase: { apiKey: 'demo-api-key', projectId: 'demo-marmar' },
    emulatorPorts: {
      auth: getPort('auth'),
      firestore: getPort('firestore'),
      functions: getPort('functions'),
    },
  },
};
