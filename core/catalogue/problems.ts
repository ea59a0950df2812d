export const PROBLEM_KINDS = ['hours', 'position', 'closed', 'story', 'other'] as const;

export type ProblemKind = (typeof PROBLEM_KINDS)[number];
