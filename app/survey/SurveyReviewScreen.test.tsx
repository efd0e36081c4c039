import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/test/formActions';
import { renderSurveyedProject } from '@/test/renderSurveyedProject';

test('asks for a first opening when there is none', async () => {
  await renderSurveyedProject('SurveyReview', []);

  expect(await screen.findByText('Nothing to check yet')).toBeOnTheScreen();
});

test('says that there is nothing to measure again', async () => {
  await renderSurveyedProject('SurveyReview');

  expect(await screen.findByText('Nothing to measure again')).toBeOnTheScreen();
});

test('lists each kind of finding', async () => {
  await renderSurveyedProject('SurveyReview', [
    { diag1_mm: 1840, diag2_mm: 1848 },
    { diag1_mm: 1484 },
    { ref: 'W1' },
    { width_mm: 200, gap_left_mm: 200 },
    {},
  ]);

  expect(await screen.findByText('4 openings need another look')).toBeOnTheScreen();
  expect(screen.getByText('Out of square by 8 mm, with no tolerance')).toBeOnTheScreen();
  expect(screen.getByText(/^A diagonal of 1484 mm .* expected about 1844/)).toBeOnTheScreen();
  expect(screen.getAllByText('2 openings share this reference')).toHaveLength(2);
  expect(screen.getByRole('button', { name: /^W4\. .*frame/i })).toBeOnTheScreen();
});

test('counts and names the openings with no fitting gap', async () => {
  await renderSurveyedProject('SurveyReview', [{}, { gap_top_mm: 10 }, {}]);

  expect(await screen.findByText('2 openings have no fitting gap')).toBeOnTheScreen();
  expect(screen.getByText('Nothing is deducted for fitting: W1, W3')).toBeOnTheScreen();
});

test('opens the editor of a flagged opening', async () => {
  const { navigation, openings } = await renderSurveyedProject('SurveyReview', [
    {},
    { diag1_mm: 1484 },
  ]);

  await pressButton(/^W2\./);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'OpeningEditor',
    params: { openingId: openings[1].id },
  });
});

test('lets a workshop member share the report but not collect a signature', async () => {
  const { deviceServices } = await renderSurveyedProject('SurveyReview', [{}], 'workshop');

  await pressButton('Share');

  await waitFor(() =>
    expect(deviceServices.documentOutput.outputs).toMatchObject([
      { action: 'sharePdf', fileName: 'Survey report - Ground floor.pdf' },
    ]),
  );
  expect(screen.queryByRole('button', { name: "Get the client's signature" })).toBeNull();
});
