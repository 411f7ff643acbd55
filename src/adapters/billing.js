/** No store billing library is connected, so every call reports an error; see docs/releasing.md. */
export const billing = {
  getProduct: async () => ({ status: 'error', price: null }),
  purchase: async () => 'error',
  restore: async () => 'error',
};
