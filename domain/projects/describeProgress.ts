import type { TFunction } from 'i18next';

import type { ProjectStatus, StageCounts } from '@/domain/production/projectStatus';

import { formatDay } from './formatDay';

type ProjectProgress = {
  status: ProjectStatus;
  opening_count: number;
  stage_counts: StageCounts;
  last_edited_at: string;
};

/** `finishedCount` counts the openings past the current step, and is null during the survey. */
type ProgressDescription = { text: string; finishedCount: number | null };

export function describeProgress(t: TFunction, project: ProjectProgress): ProgressDescription {
  const { status, opening_count: count, stage_counts } = project;
  if (count === 0) return { text: t('projects.progress.noOpenings'), finishedCount: null };
  if (status === 'survey') {
    const day = formatDay(t, project.last_edited_at);
    return { text: t('projects.progress.measured', { count, day }), finishedCount: null };
  }
  const step = status === 'cutting' ? 'cut' : 'done';
  const finishedCount = step === 'cut' ? count - stage_counts.to_cut : stage_counts.done;
  return { text: t(`projects.progress.${step}`, { count, finishedCount }), finishedCount };
}
