export const vetting = {
  operators: {
    title: 'Operators',
    intro:
      'Only vetted operators are listed and bookable. Vetting needs a card processor for their country.',
    search: 'Search by name or region',
    period: 'Statements cover',
    empty: 'No operators',
    emptyHint: 'Give someone the operator role under Staff. They then set up their business here.',
    business: 'Business',
    region: 'Region',
    tours: 'Tours',
    payments: 'Card payments',
    status: 'Status',
    actions: 'Actions',
    served: 'Served',
    notServed: 'None for {{country}}',
    vetted: 'Vetted',
    unvetted: 'Not vetted',
    vet: 'Vet',
    unvet: 'Unlist',
    vetMessage:
      'Travellers will be able to book and pay for this operator’s tours. They say: “{{about}}”',
    unvetMessage: 'Their tours go off sale. Bookings already made still stand.',
    statement: 'Statement',
  },
  refunds: {
    title: 'Refunds',
    intro: 'Refunds that failed, or that the processor has left unfinished for days.',
    empty: 'Every refund has gone through',
    failed: 'Failed',
    overdue: 'Overdue',
    details: 'Booking {{reference}} · payment {{paymentRef}} · attempt {{attempt}}',
    overdueHint:
      'Ask the processor about this payment. It can’t be paid another way until it has failed.',
    retry: 'Try again',
    retried: 'Sent to the processor again',
    settle: 'Paid another way',
    settleHint:
      'Record this only once the guest has the {{amount}}. They are told that it has been paid back.',
    how: 'How it was paid back',
    record: 'Record it',
  },
} as const;
