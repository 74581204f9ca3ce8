const { expo } = require('../app.json');

// Plugins and native settings shape a release build, and their paths start from the root.
const { plugins, ios, android, icon, ...shared } = expo;

module.exports = {
  ...shared,
  name: 'Wewent (dev)',
  slug: 'wewent-dev',
  platforms: ['ios', 'android', 'web'],
};
