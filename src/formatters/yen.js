// Intl is avoided: it is slow in Hermes, and its yen sign differs between locales.
export function formatInteger(value) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatYen(amount) {
  return `¥${formatInteger(amount)}`;
}
