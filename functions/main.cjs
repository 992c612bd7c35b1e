// The Functions loaders read top-level exports, and only CommonJS can define those from an object.
module.exports = require('./index.js').default;
