import { account } from '@/i18n/en/account';
import { atlas } from '@/i18n/en/atlas';
import { bookings } from '@/i18n/en/bookings';
import { checkIns } from '@/i18n/en/checkIns';
import { common } from '@/i18n/en/common';
import { concierge } from '@/i18n/en/concierge';
import { explore } from '@/i18n/en/explore';
import { friends } from '@/i18n/en/friends';
import { journal } from '@/i18n/en/journal';
import { map } from '@/i18n/en/map';
import { marketplace } from '@/i18n/en/marketplace';
import { membership } from '@/i18n/en/membership';
import { player } from '@/i18n/en/player';
import { podcasts } from '@/i18n/en/podcasts';
import { settings } from '@/i18n/en/settings';
import { tours } from '@/i18n/en/tours';

export const en = {
  common,
  account,
  tours,
  player,
  explore,
  map,
  checkIns,
  atlas,
  marketplace,
  bookings,
  journal,
  friends,
  concierge,
  podcasts,
  membership,
  settings,
};
