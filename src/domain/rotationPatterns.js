import { isOvernight } from './shiftTime';

// One character per day. A letter is a slot that one template fills, and - is a day off.
const PATTERNS = {
  fourOnTwoOff: 'WWWW--',
  fourOnFourOff: 'WWWW----',
  twoTwoThree: 'WW--WWW--WW---',
  twoDaysTwoNights: 'DDNN--',
};

export const PATTERN_NAMES = Object.keys(PATTERNS);

function isNightTemplate(template) {
  return isOvernight(template) || template.start < '04:00';
}

const SLOT_FILTERS = {
  W: () => true,
  D: (template) => !isNightTemplate(template),
  N: isNightTemplate,
};

/**
 * Returns `{ days }` once every slot has a template: the one in `templateIdsBySlot`, or its only
 * candidate. Otherwise returns the first open `{ slot, candidates }`.
 */
export function fillPattern(patternName, templates, templateIdsBySlot) {
  const characters = [...PATTERNS[patternName]];
  const templateIds = { '-': null, ...templateIdsBySlot };
  for (const slot of characters.filter((character) => !(character in templateIds))) {
    const candidates = templates.filter(SLOT_FILTERS[slot]);
    if (candidates.length !== 1) return { slot, candidates };
    templateIds[slot] = candidates[0].id;
  }
  return { days: characters.map((character) => templateIds[character]) };
}
