import { expect, test } from '../support/fixtures';
import { attachReceipt } from '../support/photos';

test('accessibility: photos', async ({ app, page, server, inspectScreen }) => {
  await app.signIn(await server.createAccount(), '/money');
  await app.pressButton('New expense');
  await page.evaluate(() => localStorage.setItem('deniesPhotos', 'true'));
  await app.pressButton('Add receipt');
  await app.pressButton('Take a photo');
  await expect(app.getText('Belfry can’t use the camera')).toBeVisible();
  await inspectScreen('photo-permission-denied');

  await app.pressButton('Belfry can’t use the camera');
  await attachReceipt(app);
  await inspectScreen('photo-attached');

  await app.pressButton('Open photo 1');
  await inspectScreen('photo-viewer');

  await app.pressButton('Remove photo');
  await expect(app.getButton('Add receipt')).toBeVisible();
});
