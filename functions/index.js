/** Production entry: builds every Cloud Function with the real services. */
import { createFunctions } from './src/createFunctions.js';

export default createFunctions({});
