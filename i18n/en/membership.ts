export const membership = {
  quota: 'You’ve started your {{count}} free tours this month. This one stays in your drafts.',
  headline: 'Go further as a member',
  member: 'You’re a member',
  until: 'Until {{date}}',
  free: 'You have a free account.',
  benefits: {
    tours: { title: 'Unlimited audio tours', detail: 'Free accounts start {{count}} a month.' },
    heatmap: { title: 'Advanced heatmap', detail: 'Filter by time, and see density by region.' },
    content: { title: 'Exclusive content', detail: 'Members’ stories, podcasts and regions.' },
    concierge: { title: 'Priority concierge', detail: 'Your tasting requests are served first.' },
  },
  buy: { monthly: 'Join for a month', yearly: 'Join for a year' },
  noCharge: 'No charge in the demo',
  unavailable: 'Membership can’t be bought in this app yet. Ask us to set one up for you.',
  restore: 'Restore purchases',
  nothingToRestore: 'This account has no membership to restore.',
  welcome: 'You’re a member. Enjoy the road.',
} as const;
