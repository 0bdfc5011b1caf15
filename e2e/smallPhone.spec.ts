import { TOUCH_TARGET } from '@/theme/metrics';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 320, height: 568 } });

for (const period of ['day', 'month']) {
  test(`a date of the ${period} view is a full touch target on the smallest phone`, async ({
    app,
    page,
    server,
  }) => {
    await app.signIn(
      await server.createAccount(),
      `/plan?view=calendar&period=${period}`,
    );

    const box = await page.getByRole('radio', { name: /today/ }).boundingBox();

    expect(Math.round(box!.width)).toBeGreaterThanOrEqual(TOUCH_TARGET);
  });
}
