import type { Page } from '@playwright/test';

const TOUCH_Y = 400;
const TOUCH_STEP_COUNT = 10;

/** Moves each finger horizontally, all at once. */
export async function dragFingers(page: Page, ...fingers: { startX: number; endX: number }[]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= TOUCH_STEP_COUNT; step++) {
    const touchPoints = fingers.map(({ startX, endX }, id) => ({
      id,
      x: startX + ((endX - startX) * step) / TOUCH_STEP_COUNT,
      y: TOUCH_Y,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
