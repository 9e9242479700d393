export const PROFILE_CHOICES = {
  foot: ['left', 'right', 'both'],
  level: ['beginner', 'intermediate', 'advanced'],
  goal: ['accuracy', 'placement', 'composure', 'consistency'],
};

export const PROFILE_NUMBERS = {
  dailyTarget: { min: 5, max: 200, initial: 20 },
  pressureSeconds: { min: 3, max: 15, initial: 5 },
};

// The zeros of the Arabic, Persian, Devanagari, Bengali and full-width digits, which number pads
// in those languages type.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

function toAsciiDigit(character) {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((candidate) => code >= candidate && code <= candidate + 9);
  return zero === undefined ? character : String(code - zero);
}

/** The whole number typed for one of PROFILE_NUMBERS, or null if it is anything else. */
export function parseProfileNumber(field, text) {
  const { min, max } = PROFILE_NUMBERS[field];
  const digits = [...text.trim()].map(toAsciiDigit).join('');
  const value = Number(digits);
  return /^\d+$/.test(digits) && value >= min && value <= max ? value : null;
}
