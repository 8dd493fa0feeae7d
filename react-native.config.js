module.exports = {
  dependencies: {
    // iOS reads barcodes itself, and this package's ML Kit pod is reported not to build for the iOS 26 simulator.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
