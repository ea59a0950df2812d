import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import '@/console/console.css';
import '@/console/i18n';

import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { BrowserRouter } from 'react-router';

import { queryClient } from '@/console/api';
import { Console } from '@/console/shell/Console';
import { cssVariables, theme } from '@/console/theme';

// After an upgrade, the pages that this tab has not loaded yet are no longer on the server.
window.addEventListener('vite:preloadError', () => window.location.reload());

createRoot(document.getElementById('root') as HTMLElement).render(
  <MantineProvider theme={theme} cssVariablesResolver={cssVariables} forceColorScheme="light">
    <QueryClientProvider client={queryClient}>
      <Notifications className="screen-only" />
      <BrowserRouter basename="/console">
        <Console />
      </BrowserRouter>
    </QueryClientProvider>
  </MantineProvider>,
);
