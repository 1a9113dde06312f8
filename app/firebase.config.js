const { existsSync } = require('node:fs');
const { resolve } = require('node:path');

const ifPresent = path => (existsSync(resolve(__dirname, path)) ? path : undefined);

/** Each platform's Firebase services file, where there is one. Without it, Firebase is left out of that platform's build. */
module.exports = {
  android: ifPresent(process.env.GOOGLE_SERVICES_JSON ?? './google-services.json'),
  ios: ifPresent(process.env.GOOGLE_SERVICES_PLIST ?? './GoogleService-Info.plist'),
};
