export const PROBLEM_KINDS = ['hours', 'position', 'closed', 'story', 'other'] as const;
