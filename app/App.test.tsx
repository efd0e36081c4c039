import { renderApp, renderAppAtStart } from '@/test/renderApp';

test('opens at sign-in without a stored session', async () => {
  const { navigation } = await renderAppAtStart();

  expect(navigation.getCurrentRoute().name).toBe('SignIn');
});

test('opens at the projects with a stored session', async () => {
  const { navigation } = await renderApp();

  expect(navigation.getCurrentRoute().name).toBe('Projects');
});
