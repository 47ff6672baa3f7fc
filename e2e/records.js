import { expect, openTab } from './support.js';

export const button = (page, name) => page.getByRole('button', { name, exact: true });

/** A row of a list, by how its name starts. */
export const row = (page, start) => page.getByRole('button', { name: new RegExp(`^${start}`) });

export const field = (page, name) => page.getByRole('textbox', { name });

export async function addCustomer(page, name, phone) {
  await openTab(page, 'Contacts');
  await button(page, 'Add customer').click();
  await field(page, 'Name').fill(name);
  await field(page, 'Phone').fill(phone);
  await page.getByRole('radio', { name: 'Walk-in' }).click();
  await button(page, 'Save').click();
}

export async function openCustomer(page, name) {
  await openTab(page, 'Contacts');
  await row(page, name).click();
}

/** Fills the last item of the order editor. */
export async function fillItem(page, name, qty, unitPrice) {
  await field(page, 'Item name').last().fill(name);
  await field(page, 'Quantity').last().fill(qty);
  await field(page, 'Unit price').last().fill(unitPrice);
}

export async function expectOnBoard(page, name, points) {
  await openTab(page, 'Board');
  await expect(page.getByRole('group', { name: new RegExp(`, ${name},`) })).toHaveAccessibleName(
    `Rank 1, ${name}, ${points} points`,
  );
}
