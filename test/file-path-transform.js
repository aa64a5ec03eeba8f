// Importing a bundled binary file gives its path, from which the tests read it.
module.exports = { process: (_source, path) => ({ code: `module.exports = ${JSON.stringify(path)};` }) };
