module.exports = { presets: ['babel-preset-expo'], plugins: ['./plugins/remove-sheet-listener'] };
