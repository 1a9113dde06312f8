const firebaseFiles = require('./firebase.config');

const unlinked = Object.keys(firebaseFiles).filter(platform => !firebaseFiles[platform]);
const firebase = { platforms: Object.fromEntries(unlinked.map(platform => [platform, null])) };

module.exports = {
  dependencies: unlinked.length > 0 ? { '@react-native-firebase/app': firebase, '@react-native-firebase/crashlytics': firebase } : {},
};
