const { expo } = require('../app.json');

// Only the dev entry runs in a browser. Native settings come from the build of the project root.
const { name, slug, version, scheme, experiments, extra } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  experiments,
  extra,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/images/icon.png' },
};
