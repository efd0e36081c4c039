import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressModalButton } from '@/test/formActions';
import { renderSurveyedProject } from '@/test/renderSurveyedProject';

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

const advanceSeconds = (seconds) => act(async () => jest.advanceTimersByTime(seconds * 1000));
const findNote = () => screen.findByRole('button', { name: 'Play voice note 1' });

async function startRecording() {
  await pressButton('Record a voice note');
  await screen.findByText('Recording');
}

async function openEditorAndRecord() {
  const app = await renderSurveyedProject('OpeningEditor');
  await startRecording();
  return app;
}

async function stopRecordingAndPlay() {
  await pressButton('Stop recording');
  const name = 'Play voice note 1';
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

test('shows the elapsed time while recording', async () => {
  await openEditorAndRecord();

  await advanceSeconds(75);

  expect(screen.getByText(/^1:[1-5]\d$/)).toBeOnTheScreen();
});

test('ends and keeps a note at 10 minutes', async () => {
  await openEditorAndRecord();

  await advanceSeconds(601);

  expect(await findNote()).toBeOnTheScreen();
  expect(screen.getByText('10:00')).toBeOnTheScreen();
  expect(screen.getByText(/^The voice note reached 10 minutes/)).toBeOnTheScreen();
});

test('keeps a note when the app goes to the background', async () => {
  const { deviceServices } = await openEditorAndRecord();

  await act(async () => deviceServices.connectivity.setForeground(false));

  expect(await findNote()).toBeOnTheScreen();
  expect(screen.queryByText('Recording')).toBeNull();
});

test('saves a note that is still recording when Save is pressed', async () => {
  const { store } = await openEditorAndRecord();

  await pressButton('Save');

  await waitFor(async () => expect(await store.list('media')).toMatchObject([{ kind: 'voice' }]));
});

test('asks before leaving while recording, and records on if the user stays', async () => {
  await openEditorAndRecord();

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByText('Recording')).toBeOnTheScreen();
});

test('stops the recorder and keeps no file when the form is discarded', async () => {
  const { deviceServices } = await openEditorAndRecord();
  const deleteFile = jest.spyOn(deviceServices.fileStore, 'deleteFile');

  await pressButton('Close');
  await pressButton('Discard');

  await waitFor(() => expect(deleteFile).toHaveBeenCalledWith(expect.stringMatching(/\.m4a$/)));
  expect(deviceServices.fileStore.files.size).toBe(0);
});

test('says so when the recorder cannot start', async () => {
  const { deviceServices } = await renderSurveyedProject('OpeningEditor');
  jest.spyOn(deviceServices.audio.recorder, 'start').mockRejectedValue(new Error('In a call'));

  await pressButton('Record a voice note');

  expect(await screen.findByText(/^The voice note could not be recorded/)).toBeOnTheScreen();
});

test('plays a note to its end', async () => {
  const { playbacks } = (await openEditorAndRecord()).deviceServices.audio;
  await stopRecordingAndPlay();

  act(() => playbacks[0].emit({ positionSeconds: 2, hasFinished: false }));
  expect(screen.getByText(/^0:02 \//)).toBeOnTheScreen();
  await act(async () => playbacks[0].emit({ positionSeconds: 3, hasFinished: true }));

  expect(await findNote()).toBeOnTheScreen();
  expect(playbacks).toMatchObject([{ isStopped: true }]);
});

test('stops and disables playback while recording', async () => {
  const { playbacks } = (await openEditorAndRecord()).deviceServices.audio;
  await stopRecordingAndPlay();

  await startRecording();

  expect(await findNote()).toBeDisabled();
  expect(playbacks).toMatchObject([{ isStopped: true }]);
});

test('deletes a note after confirmation', async () => {
  await openEditorAndRecord();
  await pressButton('Stop recording');

  await pressButton('Delete voice note 1');
  await act(async () => pressModalButton('Delete'));

  expect(screen.queryByText('Voice note 1')).toBeNull();
});
