// The runtime names an instance's function in FUNCTION_TARGET. A deployment leaves it unset.
const isPublicInstance = ['getImage', 'serveWeb'].includes(process.env.FUNCTION_TARGET);

// The Functions loaders read top-level exports, and only CommonJS can define those from an object.
module.exports = (isPublicInstance ? require('./public.js') : require('./index.js')).default;
