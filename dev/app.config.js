const { expo } = require('../app.json');

// Config plugins and icons only affect native builds, which are made from the repository root.
const { plugins, icon, android, ...sharedConfig } = expo;

module.exports = { ...sharedConfig, platforms: [...expo.platforms, 'web'] };
