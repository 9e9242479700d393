import { i18next, startTranslating } from '../src/i18n/translator';

startTranslating('en');

/** What a component gets from useTranslation(). */
export const t = (...values) => i18next.t(...values);
