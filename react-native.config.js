module.exports = {
  dependencies: {
    // On Android it requires a Google Maps key, even for custom tiles.
    'react-native-maps': { platforms: { android: null } },
    // iOS scans QR codes with AVFoundation and does not need ML Kit.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
