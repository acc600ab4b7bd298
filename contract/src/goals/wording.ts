import { inBothLanguages } from '../language';

export const goalsWording = inBothLanguages(
  {
    errors: {
      goal_exists: 'That month already has a goal for this metric.',
      goal_month_closed: "A past month's goals can't be changed.",
    },
    audit: { goal: { created: 'set a goal', updated: 'changed a goal', deleted: 'removed a goal' } },
  },
  {
    errors: {
      goal_exists: 'Ese mes ya tiene un objetivo para esta métrica.',
      goal_month_closed: 'Los objetivos de un mes pasado no se pueden cambiar.',
    },
    audit: {
      goal: { created: 'fijó un objetivo', updated: 'cambió un objetivo', deleted: 'eliminó un objetivo' },
    },
  },
);
