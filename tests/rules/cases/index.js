import { accessScenarios } from './accessMatrix.js';
import { profileScenarios } from './profiles.js';
import { requestScenarios } from './requests.js';

export const SCENARIOS_BY_GROUP = {
  profiles: profileScenarios,
  requests: requestScenarios,
  'access matrix': accessScenarios,
};
