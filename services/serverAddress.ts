import Constants from 'expo-constants';

const DEMO_PORT = 4180;
const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

/** A dev client with no address set looks for the demo on the computer that serves its code. */
export const serverAddress =
  process.env.EXPO_PUBLIC_API_URL ?? `http://${developmentHost}:${DEMO_PORT}`;
