export * from './milestoneLabels.ts';
export * from './milestoneRules.ts';
