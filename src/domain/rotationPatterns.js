import { isOvernight } from './shiftTime';

// One character per day: W is the first template, D the first day template, N the first overnight
// template, and - a day off.
const PATTERNS = {
  fourOnTwoOff: 'WWWW--',
  fourOnFourOff: 'WWWW----',
  twoTwoThree: 'WW--WWW--WW---',
  twoDaysTwoNights: 'DDNN--',
};

export const PATTERN_NAMES = Object.keys(PATTERNS);

/** Returns a rotation's `days` for a pattern, or null when `templates` lacks a kind that it needs. */
export function fillPattern(patternName, templates) {
  const templateIds = {
    W: templates[0]?.id,
    D: templates.find((template) => !isOvernight(template))?.id,
    N: templates.find(isOvernight)?.id,
    '-': null,
  };
  const days = [...PATTERNS[patternName]].map((character) => templateIds[character]);
  return days.includes(undefined) ? null : days;
}
