import {expect, type Page} from '@playwright/test';

const SCROLL_STEP = 250;
/** Clears the floating header. */
const HEADING_TOP = 124;

/** Scrolls a virtualized page until the heading is mounted, then moves it near the top. */
export async function scrollToHeading(page: Page, name: string): Promise<void> {
  const heading = page.getByRole('heading', {name, exact: true});
  await page.mouse.move(160, 400);
  await expect(async () => {
    await page.mouse.wheel(0, SCROLL_STEP);
    await expect(heading).toBeVisible({timeout: 200});
  }).toPass({intervals: [0], timeout: 30_000});
  await heading.evaluate((element, top) => {
    element.style.scrollMarginTop = `${top}px`;
    element.scrollIntoView({container: 'nearest'});
  }, HEADING_TOP);
}
