const LANGUAGES = require('./src/i18n/languages');

// app.json, with the app's languages declared to iOS and Android.
module.exports = ({ config }) => ({
  ...config,
  plugins: [
    ...config.plugins,
    ['expo-localization', { supportsRTL: false, supportedLocales: Object.keys(LANGUAGES) }],
  ],
});
