import { expect, test } from './support/fixtures';

const ONE_ROAD = `<osm version="0.6">
  <node id="1" lat="64.1" lon="-21"/><node id="2" lat="64.1" lon="-20.9"/>
  <way id="3"><nd ref="1"/><nd ref="2"/><tag k="highway" v="secondary"/></way>
</osm>`;
const BUILD = { timeout: 120_000 };

test('an editor adds an extract, sees a bad one refused, and removes them', async ({
  newStaff,
}) => {
  test.slow();
  const { page } = await newStaff('editor');
  await page.goto('/console/roads');
  const row = (name: string) => page.getByRole('row', { name });
  const upload = (name: string, content: string) =>
    page
      .locator('input[type=file]')
      .setInputFiles({ name, mimeType: 'text/xml', buffer: Buffer.from(content) });

  await upload('shopping-list.osm', 'eggs, milk');
  await expect(row('shopping-list.osm')).toContainText('holds no OpenStreetMap roads', BUILD);
  await upload('iceland.osm', ONE_ROAD);
  await expect(row('iceland.osm')).toContainText('In service', BUILD);

  await page.getByRole('button', { name: 'Remove shopping-list.osm' }).click();
  await expect(row('shopping-list.osm')).toHaveCount(0);
  await page.getByRole('button', { name: 'Remove iceland.osm' }).click();
  await page
    .getByRole('dialog', { name: 'Remove iceland.osm' })
    .getByRole('button', { name: 'Remove' })
    .click();
  await expect(row('iceland.osm')).toHaveCount(0);
});

test('an editor rehearses a region and follows a finding to the map', async ({ newStaff }) => {
  const { page } = await newStaff('editor');
  await page.goto('/console/rehearsal');
  await page.getByRole('combobox', { name: 'Region' }).fill('Napa');
  await page.getByRole('option', { name: 'Napa Valley' }).click();
  await expect(page.getByText(/Travelled \d+ approaches with \d+ clips/)).toBeVisible(BUILD);

  const show = page.getByRole('article').first().getByRole('button', { name: 'Show on map' });
  await show.click();
  await expect(show).toHaveAttribute('aria-pressed', 'true');
  await expect(page.getByLabel('Findings of the rehearsal')).toBeVisible();
});
