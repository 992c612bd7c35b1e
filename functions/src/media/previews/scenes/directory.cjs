// CommonJS, because Jest has no `import.meta` and an ES module no `__dirname`.
module.exports = __dirname;
