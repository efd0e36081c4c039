import { chooseProjectAction } from './support/accountActions';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';
import { getVisibleText, openProject, openTab, signIn } from './support/navigation';

const windowSeed = { series: 'Generic aluminium composite', width_mm: 1200, height_mm: 1400 };

test('a new project and its variants reach another device', async ({ company, openDevice }) => {
  const phone = await openDevice(company.admin);
  await getButton(phone, 'New project').click();
  await getField(phone, 'Client name').fill('Elm Road School');
  await getField(phone, 'Project name').fill('East wing');
  await getButton(phone, 'Add variant').click();
  await getField(phone, 'Colour').fill('ral 5010');
  await phone.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(phone.getByRole('dialog')).toBeHidden();
  await getButton(phone, 'Save').click();
  await expect(phone.getByRole('tab', { name: 'Openings' })).toBeVisible();

  const tablet = await openDevice(company.admin);
  await expect(tablet.getByRole('heading', { name: 'Elm Road School' })).toBeVisible();
  await openProject(tablet, 'East wing', 'Variants');
  await expect(getVisibleText(tablet, 'RAL 5010')).toBeVisible();
  await expect(getVisibleText(tablet, 'Standard')).toBeVisible();
});

test('renames a project from its header', async ({ page, company }) => {
  await company.addProject();
  await signIn(page, company.admin);
  await openProject(page);
  await chooseProjectAction(page, 'Edit project');
  await getField(page, 'Project name').fill('First floor');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'First floor' })).toBeVisible();
});

test('Undo brings back a deleted project with its openings', async ({ page, company }) => {
  await company.addProject([windowSeed]);
  await signIn(page, company.admin);
  await openProject(page);
  await chooseProjectAction(page, 'Delete project');
  await expect(getVisibleText(page, 'No projects yet – create your first')).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(getButton(page, /^Ground floor.*1 opening/)).toBeVisible();
});

test('another device is told of a deletion, and of the restore', async ({
  company,
  openDevice,
}) => {
  await company.addProject([windowSeed]);
  const workshop = await openDevice(await company.addMember('workshop'));
  await openProject(workshop);
  const notice = getVisibleText(workshop, 'This project was deleted on another device');

  const admin = await openDevice(company.admin);
  await openProject(admin);
  await chooseProjectAction(admin, 'Delete project');
  await expect(notice).toBeVisible();

  await openTab(admin, 'Settings');
  await getButton(admin, 'Recently deleted').click();
  await getButton(admin, 'Restore Ground floor').click();
  await expect(notice).toBeHidden();
});
