import type { MilestoneKind } from '../records/index.ts';

interface MilestoneLabels {
  title: string;
  /** What earns the milestone. */
  requirement: string;
  celebration: string;
}

export const MILESTONE_LABELS: Record<MilestoneKind, MilestoneLabels> = {
  first_dose: {
    title: 'First dose',
    requirement: 'Log a dose',
    celebration: 'You logged your first dose. Your record starts here.',
  },
  streak_4: {
    title: '4 weeks in a row',
    requirement: 'Log every dose on time for 4 weeks',
    celebration: 'You logged every dose on time for four weeks.',
  },
  streak_12: {
    title: '12 weeks in a row',
    requirement: 'Log every dose on time for 12 weeks',
    celebration: 'You logged every dose on time for twelve weeks.',
  },
  loss_5pct: {
    title: '5% lost',
    requirement: 'Measured from your start weight',
    celebration: 'You recorded a weight at least 5% below where you started.',
  },
  loss_10pct: {
    title: '10% lost',
    requirement: 'Measured from your start weight',
    celebration: 'You recorded a weight at least 10% below where you started.',
  },
  goal_reached: {
    title: 'Goal weight',
    requirement: 'Reach the goal in your profile',
    celebration: 'You reached the goal that you set for yourself.',
  },
  first_workout: {
    title: 'First workout',
    requirement: 'Log a workout',
    celebration: 'You logged your first workout. Every set counts.',
  },
};
