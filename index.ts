import 'expo-router/entry';

import { runToursInBackground } from '@/stores/activeTour/background';

// Here and not in a route: the system may start the app for a location event, with no screen.
runToursInBackground();
