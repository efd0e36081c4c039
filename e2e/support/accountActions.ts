import type { Page } from '@playwright/test';

import type { Login } from '@/dev/demo/logins';

import { getButton, getField } from './locators';

export async function fillSignUpForm(page: Page, { display_name, email, password }: Login) {
  await getField(page, 'Your name').fill(display_name);
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
}

export async function joinCompany(page: Page, login: Login, inviteCode: string) {
  await getButton(page, 'I have an invite').click();
  await getField(page, 'Invite code').fill(inviteCode);
  await fillSignUpForm(page, login);
  await getButton(page, 'Join company').click();
}

/** Leaves the invite's sheet open, and returns its code. */
export async function generateInvite(page: Page, roleName: string) {
  await getButton(page, 'Invite').click();
  await page.getByRole('radio', { name: roleName }).click();
  await getButton(page, 'Generate code').click();
  return page
    .getByRole('dialog')
    .getByText(/^[A-Z2-9]{8}$/)
    .innerText();
}

export async function createProject(page: Page, clientName: string, name: string) {
  await getButton(page, 'New project').click();
  await getField(page, 'Client name').fill(clientName);
  await getField(page, 'Project name').fill(name);
  await getButton(page, 'Save').click();
}

export async function chooseProjectAction(page: Page, name: string) {
  await getButton(page, 'Project actions').click();
  await page.getByRole('button', { name }).click();
}
