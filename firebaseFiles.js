const { existsSync } = require('node:fs');
const path = require('node:path');

/** Firebase's config files. They are not in the repository: a release engineer supplies both. */
const FIREBASE_FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };

const hasFirebase = Object.values(FIREBASE_FILES).every((file) =>
  existsSync(path.join(__dirname, file)),
);

module.exports = { FIREBASE_FILES, hasFirebase };
