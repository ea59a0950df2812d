import { useState } from 'react';

import { getBooking, listBookings } from '@/core/api/bookings';
import { BOOKING_STATUSES } from '@/core/bookings/rules';
import { SECOND_MS } from '@/core/time/zones';
import { usePages, useRead } from '@/hooks/useApi';
import { useServerNow } from '@/hooks/useNow';
import { useConnection } from '@/stores/connection';

/** The socket tells of a payment first; this covers one that is reconnecting after the card page. */
const POLL_MS = 3 * SECOND_MS;

/** A live booking. Offline it is the later of two saved copies: its own, and the list's. */
export function useBooking(id: string) {
  const [awaitsPayment, setAwaitsPayment] = useState(false);
  const read = useRead(
    getBooking,
    { params: { id } },
    { pollMs: awaitsPayment ? POLL_MS : undefined },
  );
  const listed = usePages(listBookings).data?.find((booking) => booking.id === id);
  const { isOnline } = useConnection();
  const stageOf = (copy: typeof listed) => (copy ? BOOKING_STATUSES.indexOf(copy.status) : -1);
  const prefersListed = !read.data || (!isOnline && stageOf(listed) > stageOf(read.data));
  const data = prefersListed ? listed : read.data;
  if (awaitsPayment !== (data?.status === 'pendingPayment')) setAwaitsPayment(!awaitsPayment);

  const now = useServerNow(awaitsPayment ? SECOND_MS : undefined);
  return { data, error: read.error, refetch: read.refetch, now };
}
