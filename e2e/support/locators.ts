import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function confirmDialog(page: Page, buttonName: string) {
  return page.getByRole('alertdialog').getByRole('button', { name: buttonName }).click();
}
