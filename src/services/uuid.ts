/** Returns a random version 4 UUID. A service because Hermes has no `crypto`. */
export type CreateUuid = () => string;
