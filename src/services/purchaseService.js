// A billing status is `ok`, `cancelled` or `error`.
import { updateSettings } from '../database/settingsRepository';

/** Only `ok` changes `adsRemoved`, so an error never removes an unlock. */
async function applyStatus(database, status) {
  if (status === 'ok')
    await database.runTransaction((connection) => updateSettings(connection, { adsRemoved: true }));
  return status;
}

/** Resolves to `{ status, price }`. */
export function loadProduct({ billing }) {
  return billing.getProduct();
}

export async function purchaseUpgrade({ database, billing }) {
  return applyStatus(database, await billing.purchase());
}

export async function restorePurchase({ database, billing }) {
  return applyStatus(database, await billing.restore());
}
