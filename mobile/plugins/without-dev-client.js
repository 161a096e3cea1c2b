const { createRunOncePlugin } = require('expo/config-plugins');

// Prebuild applies expo-dev-client's plugin wherever the package resolves, and npm hoists it from
// dev/mobile. An empty plugin of that name keeps its URL scheme and its permission out of the app.
module.exports = createRunOncePlugin((config) => config, 'expo-dev-client');
