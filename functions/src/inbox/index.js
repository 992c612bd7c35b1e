import { bindCallable } from '../callable.js';
import { assignRequests } from './assignRequests.js';
import { eraseGuest } from './eraseGuest.js';
import { markSpam } from './markSpam.js';
import { setFollowUpDate } from './setFollowUpDate.js';

export const createInboxFunctions = (dependencies) => ({
  assignRequests: bindCallable(assignRequests, dependencies),
  eraseGuest: bindCallable(eraseGuest, dependencies),
  markSpam: bindCallable(markSpam, dependencies),
  setFollowUpDate: bindCallable(setFollowUpDate, dependencies),
});
