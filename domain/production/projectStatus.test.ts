import { getProjectStatus } from './projectStatus';

test.each([
  ['survey', {}, { hasBarPlan: true }],
  ['survey', { to_cut: 2 }, {}],
  ['cutting', { to_cut: 2 }, { hasBarPlan: true }],
  ['cutting', { to_cut: 1, done: 5 }, { hasCheckedPiece: true }],
  ['assembly', { cut: 1, done: 5 }, { hasCheckedPiece: true }],
  ['assembly', { assembling: 1, done: 5 }, { hasCheckedPiece: true }],
  ['done', { done: 5 }, { hasCheckedPiece: true }],
])('is %s for openings %j with %j', (expected, counts, activity) => {
  const stageCounts = { to_cut: 0, cut: 0, assembling: 0, done: 0, ...counts };
  expect(
    getProjectStatus({ stageCounts, hasCheckedPiece: false, hasBarPlan: false, ...activity }),
  ).toBe(expected);
});
