import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { TourPlan } from '@/core/api/tours';
import { refreshReads } from '@/services/queries';
import { bytesOf, downloadAudio, missingAudio } from '@/services/tourAudio/library';
import { refreshAllowance } from '@/stores/activeTour/allowance';

export function useTourDownload(plan: TourPlan) {
  const [share, setShare] = useState(0);
  const { data: missingBytes } = useQuery({
    queryKey: ['missingAudio', plan.clips.map(({ audioMd5 }) => audioMd5)],
    queryFn: async () => bytesOf(await missingAudio(plan.clips)),
    staleTime: 0,
  });
  const { mutateAsync, isPending, isError } = useMutation({
    // A start with no signal is held against the allowance, so that is fetched ahead too.
    mutationFn: () => Promise.all([downloadAudio(plan, setShare), refreshAllowance()]),
    onMutate: () => setShare(0),
    // This also plans the tour again, which gives a retry freshly signed links.
    onSettled: () => void refreshReads(),
  });
  return {
    missingBytes,
    share,
    isDownloading: isPending,
    hasFailed: isError,
    download: () => mutateAsync(),
  };
}
