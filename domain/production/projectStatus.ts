import { STAGES, type Stage } from './openingProgress';

export const PROJECT_STATUSES = ['survey', 'cutting', 'assembly', 'done'] as const;

export type ProjectStatus = (typeof PROJECT_STATUSES)[number];

/** The number of openings in each stage. */
export type StageCounts = Record<Stage, number>;

type ProjectActivity = { stageCounts: StageCounts; hasCheckedPiece: boolean; hasBarPlan: boolean };

export function getProjectStatus(activity: ProjectActivity): ProjectStatus {
  const lowestStage = STAGES.find((stage) => activity.stageCounts[stage] > 0);
  switch (lowestStage) {
    case undefined:
      return 'survey';
    case 'to_cut':
      return activity.hasCheckedPiece || activity.hasBarPlan ? 'cutting' : 'survey';
    case 'cut':
    case 'assembling':
      return 'assembly';
    case 'done':
      return 'done';
  }
}
