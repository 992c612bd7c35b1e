/**
 * The Firebase CLI's config for the current port offset. firebase.dev.json gives every listener a
 * port, because two CLIs that search for a free one choose the same. It spaces the CLI's internal
 * ports about 2,000 apart: their defaults differ by 100 or 200, and so collide once shifted.
 */
const { getPortOffset } = require('../../dev/emulatorSettings.js');
const baseConfig = require('../../firebase.dev.json');

/** Only the emulators in `names` listen on `host`; the hub, which can write files, stays on loopback. */
function createEmulatorConfig(names, host) {
  const config = structuredClone(baseConfig);
  for (const emulator of Object.values(config.emulators)) {
    if (emulator.port) emulator.port += getPortOffset();
  }
  config.emulators.firestore.websocketPort += getPortOffset();
  for (const name of names) config.emulators[name].host = host;
  return config;
}

/** Returns `{ name, port }` for every listener of a config. */
function listEmulatorPorts({ emulators }) {
  return [
    ...Object.entries(emulators).flatMap(([name, { port }]) => (port ? { name, port } : [])),
    { name: 'firestore websocket', port: emulators.firestore.websocketPort },
  ];
}

module.exports = { createEmulatorConfig, listEmulatorPorts };
