// The root package.json is the one source of the version number.
const { version } = require('../package.json');

// The stores want a whole number that rises with each release: 1.2.3 is 1002003.
const buildNumber = version.split(/\D/, 3).reduce((total, part) => total * 1000 + Number(part), 0);

module.exports = ({ config }) => ({
  ...config,
  version,
  ios: { ...config.ios, buildNumber: String(buildNumber) },
  android: { ...config.android, versionCode: buildNumber },
});
