const DEV_SERVER_URL = 'http://127.0.0.1:3000';

/** Metro replaces the variable with its value when it builds the bundle. */
export function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (apiUrl) {
    return apiUrl;
  }
  if (__DEV__) {
    return DEV_SERVER_URL;
  }
  throw new Error(
    "EXPO_PUBLIC_API_URL was not set for this release build. Set it to the server's HTTPS URL and build again.",
  );
}
