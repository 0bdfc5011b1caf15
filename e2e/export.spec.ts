import { readSheet } from 'read-excel-file/node';
import { sumAmounts } from '@/domain/money/amounts';
import { expect, test } from './support/fixtures';
import { loadSpace } from './support/spaces';

test('acceptance 06: the XLSX of a month with 5 expenses has 5 rows that add up to the dashboard total', async ({
  app,
  page,
  server,
}) => {
  const account = await server.createAccount();
  const space = await loadSpace(account);
  for (const amount of [1250, 899, 60000, 4215, 333]) {
    await space.createExpense('Purchase', amount);
  }
  await app.signIn(account, '/money');
  await expect(app.getText('€666.97 in January')).toBeVisible();

  await app.pressButton('Export');
  await app.chooseOption('Excel spreadsheet');
  const download = page.waitForEvent('download');
  await app.pressButton('Export and share');

  const [header = [], ...rows] = await readSheet(await (await download).path());
  const baseAmounts = rows.map(row =>
    Number(row[header.indexOf('Amount in EUR')]),
  );
  expect(baseAmounts).toHaveLength(5);
  expect(sumAmounts(baseAmounts).toFixed(2)).toBe('666.97');
});
