/** A `Billing` whose calls resolve to the statuses in `results` after `delayMs`. */
export function createFakeBilling({ delayMs = 0, ...resultOverrides } = {}) {
  const results = { getProduct: 'ok', purchase: 'ok', restore: 'cancelled', ...resultOverrides };

  function resolveLater(value) {
    return new Promise((resolve) => setTimeout(() => resolve(value), delayMs));
  }

  return {
    results,
    getProduct: () =>
      resolveLater({
        status: results.getProduct,
        price: results.getProduct === 'ok' ? '¥480' : null,
      }),
    purchase: () => resolveLater(results.purchase),
    restore: () => resolveLater(results.restore),
  };
}
