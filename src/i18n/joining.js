// What does not apply is falsy, and is left out.

/** Short facts on one line. */
export const joinFacts = (t, facts) => facts.filter(Boolean).join(t('common.betweenFacts'));

/** Whole sentences as one paragraph. */
export const joinSentences = (t, sentences) =>
  sentences.filter(Boolean).join(t('common.betweenSentences'));
