export { expect } from '@playwright/test';

export { buildRequestLine, generateEmail, generatePhone } from '../../support/factories.js';
export { test } from './fixtures.js';
export { signIn } from './signIn.js';
