import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { translationOptions } from '@/core/text/translation';
import { en } from '@/i18n/en';

declare module 'i18next' {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- merging needs an interface
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

void i18n.use(initReactI18next).init(translationOptions(en));

/** For code outside React. Components take theirs from `useTranslation`. */
export const { t } = i18n;
