import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` read and written as an ISO string, the form that the API uses. */
export const instant = customType<{ data: string; driverData: string | Date }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});
