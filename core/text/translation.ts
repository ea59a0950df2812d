import type { InitOptions, ResourceKey } from 'i18next';

/** How the app and the console both set up i18next, each with its own texts. */
export function translationOptions(english: ResourceKey): InitOptions {
  return {
    lng: 'en',
    resources: { en: { translation: english } },
    initAsync: false,
    // React renders text as text already.
    interpolation: { escapeValue: false },
  };
}
