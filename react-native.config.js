module.exports = {
  // The automatic installation requires a Gemfile. This project uses the system's CocoaPods.
  project: {ios: {automaticPodsInstallation: false}},
  dependencies: {
    // iOS offers serial Bluetooth to MFi accessories only, and this module crashes there at launch
    // unless Info.plist lists one. Scanners work in keyboard mode on iOS.
    'react-native-bluetooth-classic': {platforms: {ios: null}},
  },
};
