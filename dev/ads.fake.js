/** An `Ads` whose banner renders nothing, or throws when `isFailing`. */
export function createFakeAds({ isFailing = false } = {}) {
  function Banner() {
    if (isFailing) throw new Error('injected ad failure');
    return null;
  }

  return { Banner };
}
