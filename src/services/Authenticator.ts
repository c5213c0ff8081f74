export type Authenticator = object;
