import '@/i18n';

import { renderRouter } from 'expo-router/testing-library';
import { Slot } from 'expo-router';
import type { ComponentType } from 'react';

import { AppFrame } from '@/components/shell/AppFrame';
import { queryClient } from '@/services/queries';

/** Renders route components, keyed by their path under app/, inside the app's frame and router. */
export function renderScreens(routes: Record<string, ComponentType>, initialUrl = '/') {
  queryClient.clear();
  const layout = () => (
    <AppFrame>
      <Slot />
    </AppFrame>
  );
  return renderRouter({ _layout: layout, ...routes } as Parameters<typeof renderRouter>[0], {
    initialUrl,
  });
}
