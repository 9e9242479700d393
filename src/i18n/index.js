export { formatDay, formatTime, setRegion } from './dates';
export { joinFacts, joinSentences } from './joining';
export { default as LANGUAGES } from './languages';
export { languageOf, startTranslating, switchLanguage } from './translator';
