/** No ad network is connected, so the banner renders nothing; see docs/releasing.md. */
export const ads = { Banner: () => null };
