import type { Feature } from '@/server/feature';
import { accounts } from '@/server/features/accounts';
import { atlas } from '@/server/features/atlas';
import { badges } from '@/server/features/badges';
import { basemap } from '@/server/features/basemap';
import { bookings } from '@/server/features/bookings';
import { catalogue } from '@/server/features/catalogue';
import { checkIns } from '@/server/features/checkIns';
import { concierge } from '@/server/features/concierge';
import { deletion } from '@/server/features/deletion';
import { editorial } from '@/server/features/editorial';
import { feed } from '@/server/features/feed';
import { files } from '@/server/features/files';
import { friends } from '@/server/features/friends';
import { journal } from '@/server/features/journal';
import { leaderboards } from '@/server/features/leaderboards';
import { marketplace } from '@/server/features/marketplace';
import { membership } from '@/server/features/membership';
import { notices } from '@/server/features/notices';
import { podcasts } from '@/server/features/podcasts';
import { realtime } from '@/server/features/realtime';
import { rehearsal } from '@/server/features/rehearsal';
import { roads } from '@/server/features/roads';
import { tours } from '@/server/features/tours';

/** In start-up order: each may rely on the content and samples of those before it. */
export const features: Feature[] = [
  accounts,
  files,
  realtime,
  notices,
  editorial,
  roads,
  catalogue,
  basemap,
  tours,
  rehearsal,
  checkIns,
  badges,
  atlas,
  leaderboards,
  marketplace,
  bookings,
  journal,
  friends,
  feed,
  concierge,
  podcasts,
  membership,
  deletion,
];
