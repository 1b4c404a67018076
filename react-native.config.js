const fs = require('node:fs');
const path = require('node:path');

const UNLINKED_ON_IOS = {platforms: {ios: null}};

// Firebase's iOS build phases fail without this file. Run `pod install` after adding it.
const hasIosFirebaseFile = fs.existsSync(
  path.join(__dirname, 'ios', 'GoogleService-Info.plist'),
);

module.exports = {
  // The CLI's own pod installation needs Bundler; run `pod install` instead.
  project: {ios: {automaticPodsInstallation: false}},
  dependencies: {
    // iOS scans with AVFoundation and does not need ML Kit.
    'react-native-vision-camera-barcode-scanner': UNLINKED_ON_IOS,
    ...(!hasIosFirebaseFile && {
      '@react-native-firebase/app': UNLINKED_ON_IOS,
      '@react-native-firebase/crashlytics': UNLINKED_ON_IOS,
    }),
  },
};
