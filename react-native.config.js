module.exports = {
  dependencies: {
    // Its Android side is Google Drive. Android uses Auto Backup and Block Store.
    'react-native-cloud-storage': { platforms: { android: null } },
  },
};
