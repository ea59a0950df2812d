/** How far ahead departures are on sale. */
export const SALES_HORIZON_DAYS = 90;
export const MAX_CAPACITY = 60;

// Card processors refuse tiny charges, and those of more than eight digits (a full departure).
export const MIN_PRICE_MINOR = 100;
export const MAX_PRICE_MINOR = 1_500_000;

export const MIN_CUTOFF_HOURS = 1;
export const MAX_CUTOFF_HOURS = 168;

export const TOUR_RATINGS = [1, 2, 3, 4, 5] as const;
