import { requestPermissionsAsync } from 'expo-notifications';

export async function askForNotifications(): Promise<boolean> {
  return (await requestPermissionsAsync()).granted;
}
