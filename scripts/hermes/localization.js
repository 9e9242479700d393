// Takes the place of expo-localization, which is native.
export const getLocales = () => [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }];
