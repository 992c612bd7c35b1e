export { expect } from '@playwright/test';

export { buildRequestItem, generateEmail, generatePhone } from '../../support/factories.js';
export { test } from './fixtures.js';
export { signIn } from './signIn.js';
