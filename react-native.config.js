const { hasFirebase } = require('./firebaseFiles');

// Autolinking ignores the plugin list, so a build without Firebase must unlink these itself.
const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
