import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { fillField, pressButton } from '@/test/formActions';
import { renderSurveyedProject } from '@/test/renderSurveyedProject';

async function openSignatureScreen() {
  const app = await renderSurveyedProject('SurveyReview');
  await pressButton("Get the client's signature");
  await screen.findByLabelText('Name of the person signing');

  async function changeOpening(fields) {
    app.server.records.saveEntity('opening', { ...app.openings[0], ...fields });
    await app.syncNow();
  }
  return { ...app, changeOpening };
}

async function drawStroke() {
  const points = [10, 110, 210].map((x) => ({ x, y: 50 }));
  await act(async () => fireGestureHandler(getByGestureTestId('signature'), points));
}

async function signAs(name) {
  await fillField('Name of the person signing', name);
  await drawStroke();
  await pressButton('Save signature');
  await screen.findByText(new RegExp(`^Signed by ${name.trim()} on `));
}

test('saves the name and the stroke', async () => {
  const { store } = await openSignatureScreen();

  await signAs(' Ana Ruiz ');

  expect(screen.getByText('Signed')).toBeOnTheScreen();
  expect(await store.list('survey_signature')).toMatchObject([
    { signer_name: 'Ana Ruiz', svg_path: 'M10 50Q10 50 60 50Q110 50 160 50L210 50' },
  ]);
});

test('lists the openings that the client is confirming', async () => {
  await openSignatureScreen();

  expect(screen.getByText('1200 × 1400 mm · qty 1')).toBeOnTheScreen();
});

test('asks for a name and a signature', async () => {
  await openSignatureScreen();

  await pressButton('Save signature');

  expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
  expect(screen.getByText('Sign in the box above')).toBeOnTheScreen();
});

test('clears the pad', async () => {
  await openSignatureScreen();
  await drawStroke();

  await pressButton('Clear');
  await pressButton('Save signature');

  expect(await screen.findByText('Sign in the box above')).toBeOnTheScreen();
});

test('asks before leaving with an unsaved signature', async () => {
  await openSignatureScreen();
  await drawStroke();

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('says that the signature covers an earlier version once an opening changes', async () => {
  const { changeOpening } = await openSignatureScreen();
  await signAs('Ana Ruiz');

  await changeOpening({ height_mm: 1450 });

  expect(await screen.findByText(/^This signature covers an earlier version/)).toBeOnTheScreen();
});

test('does not cover a change that arrives while the client is signing', async () => {
  const { changeOpening } = await openSignatureScreen();
  await changeOpening({ height_mm: 1450 });

  await signAs('Ana Ruiz');

  expect(screen.getByText('Earlier version')).toBeOnTheScreen();
});

test('covers the present version after signing again', async () => {
  const { changeOpening } = await openSignatureScreen();
  await signAs('Ana Ruiz');
  await changeOpening({ height_mm: 1450 });
  await screen.findByText('Earlier version');

  await pressButton('Sign again');
  await signAs('Luca Neri');

  expect(screen.getByText('Signed')).toBeOnTheScreen();
});
