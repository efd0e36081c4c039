import { createI18n } from '@/locales/i18n';
import { recalculate } from '@/test/barPlanFactories';
import { buildDocumentContext } from '@/test/buildDocumentContext';
import { createTestWorkshop } from '@/test/createTestWorkshop';
import { extractText } from '@/test/extractText';

import { buildBarPlanPdf } from './barPlanDocument';
import { buildLabelsPdf } from './labelsDocument';

async function renderDocuments(workshop) {
  const state = await workshop.getState();
  const planHtml = buildBarPlanPdf(buildDocumentContext(), state).html;
  const labelsHtml = buildLabelsPdf(buildDocumentContext(), state).html;
  return {
    planHtml,
    labelsHtml,
    planText: extractText(planHtml),
    labelsText: extractText(labelsHtml),
  };
}

async function createPlannedWorkshop(...piecesByOpening) {
  const workshop = await createTestWorkshop(...piecesByOpening);
  await workshop.planOpenings();
  return workshop;
}

it('field case 6: prints 12 x 1400 as one layout "× 3" with an offcut of 384, and 12 labels', async () => {
  const { planText, labelsText } = await renderDocuments(await createPlannedWorkshop([[1400, 12]]));

  expect(planText.match(/Bars? \d.*?%/g)).toEqual([
    'Bars 1–3 × 3 New bar, 6000 mm Offcut 384 mm · 6.4 %',
  ]);
  expect(labelsText.match(/1400/g)).toHaveLength(12);
});

it('states how many pieces of identical bars are already cut', async () => {
  const workshop = await createPlannedWorkshop([[1400, 12]]);
  const [view] = (await workshop.getState()).views;
  await workshop.checkPieces(...view.bars[0].pieces);

  const { planText } = await renderDocuments(workshop);

  expect(planText).toContain('4 × 1400 90°/90° W1 ✓ 4 of 12 cut');
});

it('has its full title in Spanish, where the tab has a short one', async () => {
  const workshop = await createPlannedWorkshop([[1400, 1]]);
  const context = { ...buildDocumentContext(), t: createI18n('es').t };

  const { fileName } = buildBarPlanPdf(context, await workshop.getState());

  expect(fileName).toBe('Plan de barras - Ground floor.pdf');
});

it('puts the reference, length, angles, profile and bar on a label', async () => {
  const { labelsText } = await renderDocuments(
    await createPlannedWorkshop([[1400, 1, { angle_deg: 45 }]]),
  );

  expect(labelsText).toBe('W1 Frame 1400 45°/90° F1 · White Bar 1 Harbour Hotel · Ground floor');
});

it('starts a new sheet after 21 labels', async () => {
  const { labelsHtml } = await renderDocuments(await createPlannedWorkshop([[500, 22]]));

  expect(labelsHtml.match(/class="sheet"/g)).toHaveLength(2);
});

it('names an out-of-date group and prints none of its pieces', async () => {
  const workshop = await createPlannedWorkshop([[1111, 1]], [[2222, 1, { code: 'F2' }]]);
  await workshop.saveRecords(['opening', recalculate(workshop.openings[1])]);

  const { planText, labelsText } = await renderDocuments(workshop);

  expect(planText).toContain('Out of date, and left out: F2 · White');
  expect(planText + labelsText).not.toContain('2222');
});

it('names the openings and the oversize pieces that the plan leaves out', async () => {
  const workshop = await createTestWorkshop([[5000, 1]], [[1000, 1]]);
  await workshop.planOpenings([workshop.openings[0]], { stock_length_mm: 3000 });

  const { planText } = await renderDocuments(workshop);

  expect(planText).toContain('Not in this plan: W2');
  expect(planText).toContain('Too long for the 3000 mm bar, so not planned: W1, Frame: 5000 mm');
});

it('names the openings that have no labels on a last label', async () => {
  const workshop = await createTestWorkshop([[1400, 1]], [[1000, 1]]);
  await workshop.planOpenings([workshop.openings[0]]);

  const { labelsText } = await renderDocuments(workshop);

  expect(labelsText).toMatch(/Not in this plan: W2$/);
});

it('field case 11: keeps a reference as text in the bar plan and the labels', async () => {
  const workshop = await createPlannedWorkshop([[1400, 1]]);
  await workshop.saveRecords(['opening', { ...workshop.openings[0], ref: '<b>W1</b>' }]);

  const { planHtml, labelsHtml } = await renderDocuments(workshop);

  expect(planHtml).toContain('&lt;b&gt;W1&lt;/b&gt;');
  expect(labelsHtml).toContain('&lt;b&gt;W1&lt;/b&gt;');
});
