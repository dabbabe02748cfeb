// The Crashlytics build phase uploads symbols with GoogleService-Info.plist, and fails an iOS build that has none.
module.exports = {
  dependencies: process.env.GOOGLE_SERVICES_PLIST
    ? {}
    : { '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } } },
};
