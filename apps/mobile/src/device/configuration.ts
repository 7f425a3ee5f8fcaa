import Constants from 'expo-constants';

const DEVELOPMENT_SERVER_PORT = 3000;

/** A release has the address built in. In development the server runs on Metro's host. */
export function getServerUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (configuredUrl) {
    return configuredUrl.replace(/\/$/, '');
  }
  const metroHost = Constants.expoConfig?.hostUri;
  if (!metroHost) {
    throw new Error('EXPO_PUBLIC_SERVER_URL was not set when this release was built');
  }
  return `http://${new URL(`http://${metroHost}`).hostname}:${DEVELOPMENT_SERVER_PORT}`;
}

export function getAppVersion(): string {
  return Constants.expoConfig?.version ?? '0.0.0';
}
