import { subDays } from 'date-fns/subDays';

import { createI18n } from '@/locales/i18n';

import { describeProgress } from './describeProgress';

const { t } = createI18n('en');
const project = {
  status: 'survey',
  opening_count: 6,
  stage_counts: { to_cut: 2, cut: 1, assembling: 2, done: 1 },
  last_edited_at: new Date().toISOString(),
};

test.each([
  [{ opening_count: 0 }, 'No openings yet', null],
  [{}, '6 openings · edited today', null],
  [{ last_edited_at: subDays(new Date(), 1).toISOString() }, '6 openings · edited yesterday', null],
  [{ last_edited_at: '2020-03-04T12:00:00.000' }, '6 openings · edited on Mar 4, 2020', null],
  [{ status: 'cutting' }, '4 of 6 openings cut', 4],
  [{ status: 'assembly' }, '1 of 6 openings done', 1],
])('describes %j as "%s"', (overrides, text, finishedCount) => {
  expect(describeProgress(t, { ...project, ...overrides })).toEqual({ text, finishedCount });
});
