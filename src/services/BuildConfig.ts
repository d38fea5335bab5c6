/** Settings that are fixed when the app is built. */
export type BuildConfig = {
  /** Absolute base URL of the API for each region, without a trailing slash. */
  serverUrls: {domestic: string; overseas: string};
  appVersion: string;
};
