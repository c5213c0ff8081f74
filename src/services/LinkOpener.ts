export interface LinkOpener {
  /** The `daykeep://` URL that launched the app. */
  getInitialUrl: () => Promise<string | null>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
  /** Rejects when no app on the device handles `url`. */
  openUrl: (url: string) => Promise<void>;
  /** Reports URLs that open the running app. Returns the unsubscriber. */
  subscribe: (listener: (url: string) => void) => () => void;
}
