/** The bearer token's key in secure storage. */
export const TOKEN_KEY = 'sessionToken';
