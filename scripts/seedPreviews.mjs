/** Makes the sample stones' room previews beside `npm run dev`, at a lower priority. */
import { constants, setPriority } from 'node:os';

import { connectToEmulators } from '../dev/seed/connectToEmulators.js';
import { seedRoomPreviews } from '../dev/seed/seedRoomPreviews.js';
import { runScript } from './lib/processes.mjs';

await runScript(async () => {
  setPriority(constants.priority.PRIORITY_BELOW_NORMAL);
  const productCount = await seedRoomPreviews(connectToEmulators());
  if (productCount > 0) console.log(`Room previews of ${productCount} sample stones are ready.`);
});
