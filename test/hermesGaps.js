// Built-ins that Node has and the Hermes in React Native lacks. Lint refuses them, and jest
// removes them.
module.exports = {
  MISSING_GLOBALS: ['structuredClone', 'Iterator'],
  MISSING_STATICS: {
    Object: ['groupBy'],
    Map: ['groupBy'],
    Intl: ['PluralRules', 'RelativeTimeFormat', 'ListFormat'],
  },
  MISSING_METHODS: [
    'toSorted',
    'union',
    'intersection',
    'difference',
    'symmetricDifference',
    'isSubsetOf',
    'isSupersetOf',
    'isDisjointFrom',
  ],
};
