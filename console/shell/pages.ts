import { conciergePages } from '@/console/features/concierge/pages';
import { editorialPages } from '@/console/features/editorial/pages';
import { membersPages } from '@/console/features/members/pages';
import { operatorPages } from '@/console/features/operator/pages';
import { rehearsalPages } from '@/console/features/rehearsal/pages';
import { roadsPages } from '@/console/features/roads/pages';
import { staffPages } from '@/console/features/staff/pages';
import { vettingPages } from '@/console/features/vetting/pages';

export const pages = [
  ...editorialPages,
  ...roadsPages,
  ...rehearsalPages,
  ...conciergePages,
  ...operatorPages,
  ...vettingPages,
  ...membersPages,
  ...staffPages,
];
