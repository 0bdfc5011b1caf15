import { expect, test } from '../support/fixtures';

test('accessibility: export', async ({ app, server, inspectScreen }) => {
  await app.signIn(
    await server.createAccount({ hasSampleData: true }),
    '/export',
  );
  await expect(app.getButton('Export and share')).toBeEnabled();
  await inspectScreen('export');

  await app.goOffline();
  await expect(app.getButton('Export and share')).toBeDisabled();
  await inspectScreen('export-offline');
});
