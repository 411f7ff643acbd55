/** Joins the non-empty `parts` with a middle dot: `Aoba Hospital · 8h`. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty `sentences`; Japanese has no space between sentences. */
export function joinSentences(sentences, t) {
  return sentences.filter(Boolean).join(t('common.sentenceSeparator'));
}

export function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
