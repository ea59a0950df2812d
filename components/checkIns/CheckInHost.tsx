import { CheckedInSheet } from '@/components/checkIns/CheckedInSheet';
import { NotCheckedInSheet } from '@/components/checkIns/NotCheckedInSheet';
import { useAtlas } from '@/hooks/useAtlas';
import { useCheckIn } from '@/stores/checkIn';

/** Lives as long as the session: it shows how each check-in went. */
export function CheckInHost() {
  // Reading the atlas from the start also saves it for when there is no signal.
  const { visits } = useAtlas();
  const outcome = useCheckIn((state) => state.outcome);

  if (!outcome) return null;
  return outcome.status === 'saved' ? (
    <CheckedInSheet outcome={outcome} />
  ) : (
    <NotCheckedInSheet outcome={outcome} visits={visits} />
  );
}
