export interface AppInfoProvider {
  /** The version and build number, such as "1.0.0 (1)". */
  getVersion: () => string;
}
