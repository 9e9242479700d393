export const PROFILE_CHOICES = {
  foot: ['left', 'right', 'both'],
  level: ['beginner', 'intermediate', 'advanced'],
  goal: ['accuracy', 'placement', 'composure', 'consistency'],
};

export const PROFILE_NUMBERS = {
  dailyTarget: { min: 5, max: 200, initial: 20 },
  pressureSeconds: { min: 3, max: 15, initial: 5 },
};

const ANY_DIGIT = /\p{Nd}/u;

// Unicode keeps each script's digits together, from zero to nine, so a digit's value is the number
// of digits straight before it. Some sets of ten follow one another, hence the remainder.
function toAsciiDigit(character) {
  if (!ANY_DIGIT.test(character)) return character;
  const code = character.codePointAt(0);
  let digitsBefore = 0;
  while (ANY_DIGIT.test(String.fromCodePoint(code - digitsBefore - 1))) digitsBefore += 1;
  return String(digitsBefore % 10);
}

/** The whole number typed for one of PROFILE_NUMBERS, or null if it is anything else. */
export function parseProfileNumber(field, text) {
  const { min, max } = PROFILE_NUMBERS[field];
  const digits = [...text.trim()].map(toAsciiDigit).join('');
  const value = Number(digits);
  return /^\d+$/.test(digits) && value >= min && value <= max ? value : null;
}
