import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { concierge } from '@/console/i18n/concierge';
import { editorial } from '@/console/i18n/editorial';
import { members } from '@/console/i18n/members';
import { operator } from '@/console/i18n/operator';
import { rehearsal } from '@/console/i18n/rehearsal';
import { roads } from '@/console/i18n/roads';
import { shell } from '@/console/i18n/shell';
import { vetting } from '@/console/i18n/vetting';
import { translationOptions } from '@/core/text/translation';

const en = { shell, editorial, roads, rehearsal, operator, vetting, concierge, members };

declare module 'i18next' {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- merging needs an interface
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

void i18n.use(initReactI18next).init(translationOptions(en));

export const { t } = i18n;
