export type PrivacyScreen = object;
