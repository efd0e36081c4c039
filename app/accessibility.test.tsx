import { act, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/test/formActions';
import { listControls } from '@/test/listControls';
import { renderAppAtStart } from '@/test/renderApp';
import { renderSurveyedProject } from '@/test/renderSurveyedProject';

const COMPOSITE = {
  type: 'composite',
  series: 'Generic aluminium composite',
  sections: [{}, {}],
};

/** `loadedName` is a control that appears only once the screen has its data. */
async function listInaccessibleControls(loadedName) {
  await waitFor(() =>
    expect(listControls()).toContainEqual(
      expect.objectContaining({ name: expect.stringMatching(loadedName) }),
    ),
  );
  return listControls().filter(({ role, name, isNested }) => !role || !name || isNested);
}

describe('every control has a role and a name, and is not inside another', () => {
  test.each([
    ['SignIn', {}, /Password/],
    ['SignUp', { mode: 'company' }, /Company name/],
    ['ResetPassword', { email: '' }, /mail/],
  ])('on %s', async (route, params, loadedName) => {
    const { navigation } = await renderAppAtStart();

    await act(async () => navigation.navigate(route, params));

    expect(await listInaccessibleControls(loadedName)).toEqual([]);
  });

  test.each([
    ['Projects', 'Home', /Ground floor/],
    ['Catalog', 'Home', /Generic/],
    ['Team', 'Home', /Admin/],
    ['Settings', 'Home', /Company name/],
    ['Openings', 'Project', /W1/],
    ['Variants', 'Project', /White/],
    ['CuttingList', 'Project', /Print/],
    ['BarPlan', 'Project', /Plan bars/],
    ['Production', 'Project', /W1/],
  ])('on the %s tab', async (tab, route, loadedName) => {
    const { navigation, project } = await renderSurveyedProject('Home');

    await act(async () => navigation.navigate(route, { projectId: project.id, screen: tab }));

    expect(await listInaccessibleControls(loadedName)).toEqual([]);
  });

  test.each([
    ['ProjectForm', /Save/],
    ['OpeningEditor', /Split equally/],
    ['DrawingViewer', /Print/],
    ['SurveyReview', /Print/],
    ['SurveySignature', /Clear/],
    ['SeriesEditor', /Save/],
    ['Checklist', /Tick all/],
    ['Offcuts', /Add/],
    ['ChangePassword', /Current password/],
    ['DeleteAccount', /Delete/],
  ])('on %s', async (route, loadedName) => {
    await renderSurveyedProject(route, [COMPOSITE]);

    expect(await listInaccessibleControls(loadedName)).toEqual([]);
  });

  test('on SeriesDetail', async () => {
    const { navigation, openings } = await renderSurveyedProject('Home');

    await act(async () => navigation.navigate('SeriesDetail', { seriesId: openings[0].series_id }));

    expect(await listInaccessibleControls(/Duplicate/)).toEqual([]);
  });

  test('on a bar plan and at the saw', async () => {
    const { navigation, project } = await renderSurveyedProject('Home');
    await act(async () =>
      navigation.navigate('Project', { projectId: project.id, screen: 'BarPlan' }),
    );

    await pressButton('Plan bars');
    expect(await listInaccessibleControls(/Start cutting/)).toEqual([]);

    await pressButton('Start cutting');
    expect(await listInaccessibleControls(/Previous/)).toEqual([]);
  });
});
