import { downloadDocument, printPdfPages } from './support/documents';
import { expect, test } from './support/fixtures';
import { getVisibleText, openProject, signIn } from './support/navigation';
import { COMPOSITE_SEED, SLIDER_SEED, TOP_HUNG, UNSUPPORTED_SEED } from './support/workshopSeeds';

async function openCuttingList(page, company, openings) {
  await company.addProject(openings);
  await signIn(page, company.admin);
  await openProject(page, 'Ground floor', 'Cutting list');
}

async function sharePdf(page) {
  const { fileName, content } = await downloadDocument(page, 'Share');
  const pages = await printPdfPages(page, content);
  return { fileName, pages, text: pages.join(' ') };
}

test('acceptance 12: Share gives a PDF with a table grouped by profile', async ({
  page,
  company,
}) => {
  await openCuttingList(page, company, [COMPOSITE_SEED]);

  const { fileName, text } = await sharePdf(page);

  expect(fileName).toBe('Cutting list - Ground floor.pdf.html');
  expect(text).toContain(
    'Cutting list Northside Windows Client Harbour Hotel Project Ground floor',
  );
  expect(text).toContain(
    [
      '8301 · White Frame · Superior Piece Opening Length (mm) Angles Qty',
      'Frame, horizontal W1 · Dining room 3000 45°/45° 2',
      'Frame, vertical W1 · Dining room 1400 45°/45° 2',
      '8302 · White Sash, mullion · Superior Piece Opening Length (mm) Angles Qty',
      'Sash, vertical W1 · Dining room 1369 45°/45° 4',
      'Mullion W1 · Dining room 1363 90°/90° 2',
      'Sash, horizontal W1 · Dining room 975 45°/45° 4',
    ].join(' '),
  );
});

test('field case 7: equal sections give identical sashes and panes, on screen and in the PDF', async ({
  page,
  company,
}) => {
  await openCuttingList(page, company, [
    {
      ...COMPOSITE_SEED,
      room: '',
      width_mm: 1201,
      sections: [
        { ...TOP_HUNG, width_mm: 600 },
        { ...TOP_HUNG, width_mm: 600 },
      ],
    },
  ]);

  await expect(
    page.getByRole('row', { name: 'Sash, horizontal, W1: 576 mm, 45°/45°, quantity 4' }),
  ).toBeVisible();
  expect((await sharePdf(page)).text).toContain('Sash, horizontal W1 576 45°/45° 4');

  await page.getByRole('radio', { name: 'Glass' }).click();
  await expect(page.getByRole('row', { name: '472 by 1266 mm, quantity 1' })).toHaveCount(2);
  expect((await sharePdf(page)).text).toContain('W1 1 472 × 1266 1 W1 2 472 × 1266 1');
});

test('field case 12: 120 rows print whole, with headings on every page', async ({
  page,
  company,
}) => {
  // A fixed window of this series has 4 rows.
  const openings = Array.from({ length: 30 }, (_, index) => ({
    series: 'Superior 83 QT',
    width_mm: 1000 + index,
    height_mm: 1400,
  }));
  await openCuttingList(page, company, openings);

  const { pages } = await sharePdf(page);

  const rowCounts = pages.map(
    (text) => text.match(/(horizontal|vertical) W\d+ \d+ \d\d°\/\d\d° 2/g)?.length ?? 0,
  );
  expect(rowCounts.reduce((sum, count) => sum + count)).toBe(120);
  expect(pages.length).toBeGreaterThan(3);
  for (const text of pages)
    expect(text).toMatch(/Piece Opening Length \(mm\) Angles Qty|Opening Series Frame \(mm\) Qty/);
});

test('field case 11: unusual references stay text in the PDF', async ({ page, company }) => {
  const refs = ['Baño; lado "Ñ"', '=A1+1', '<b>W1</b>'];
  await openCuttingList(
    page,
    company,
    refs.map((ref) => ({ ...SLIDER_SEED, ref, room: '' })),
  );

  const { text } = await sharePdf(page);

  for (const ref of refs) expect(text).toContain(`Head track ${ref} 1184`);
});

test('an opening with a calculation error is named on screen and in print', async ({
  page,
  company,
}) => {
  await openCuttingList(page, company, [SLIDER_SEED, UNSUPPORTED_SEED]);

  await expect(getVisibleText(page, '1 opening is left out')).toBeVisible();
  const { content } = await downloadDocument(page, 'Print');
  expect((await printPdfPages(page, content))[0]).toContain(
    'Left out because of a calculation error: W9 · Kitchen',
  );
});

test('the glass list is shared as CSV', async ({ page, company }) => {
  await openCuttingList(page, company, [COMPOSITE_SEED]);
  await page.getByRole('radio', { name: 'Glass' }).click();

  const { fileName, content } = await downloadDocument(page, 'CSV');

  expect(fileName).toBe('Glass list - Ground floor.csv');
  expect(content.split('\r\n')).toEqual([
    '\uFEFFOpening,Room,Pane,Width (mm),Height (mm),Qty,Glazing,Note',
    'W1,Dining room,1,872,1266,1,4/16/4 low-E,',
    'W1,Dining room,2,958,1346,1,4/16/4 low-E,',
    'W1,Dining room,3,872,1266,1,4/16/4 low-E,',
  ]);
});

test.describe('in a region with a decimal comma', () => {
  test.use({ locale: 'en-DE' });

  test('the CSV has semicolons', async ({ page, company }) => {
    await openCuttingList(page, company, [COMPOSITE_SEED]);

    const { content } = await downloadDocument(page, 'CSV');

    expect(content).toContain('8301;Frame, horizontal;3000;45;45;2;W1;Dining room;White;Superior;');
  });
});
