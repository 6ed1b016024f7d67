export const LARGE_PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};

export const BASE_VARIANTS = [
  { name: '390-light', ...LARGE_PHONE },
  { name: '390-dark', ...LARGE_PHONE, colorScheme: 'dark' },
  { name: '320-dark', ...SMALL_PHONE, colorScheme: 'dark' },
  { name: '320-light', ...SMALL_PHONE },
];

// The font scale comes last and after a change of size: it needs a resize and is irreversible.
export const ALL_VARIANTS = [
  ...BASE_VARIANTS,
  { name: '390-scrolled', ...LARGE_PHONE, isScrolled: true },
  { name: '320-spanish', ...SMALL_PHONE, language: 'es' },
  { name: '390-font-200', ...LARGE_PHONE, fontScale: 2 },
];

/** Runs in the page; resolves once transitions, layout callbacks and images have finished. */
const waitForPaint = async () => {
  const waitForFrames = async frameCount => {
    for (let index = 0; index < frameCount; index += 1) {
      await new Promise(requestAnimationFrame);
    }
  };
  await waitForFrames(2);
  await Promise.allSettled([
    ...document
      .getAnimations()
      .filter(animation => animation.transitionProperty)
      .map(transition => transition.finished),
    ...[...document.images].map(image => image.decode()),
  ]);
  await waitForFrames(4);
};

/** Runs in the page. */
const scrollContent = isScrolled => {
  for (const element of document.querySelectorAll('div')) {
    if (getComputedStyle(element).overflowY === 'auto') {
      element.scrollTop = isScrolled ? element.scrollHeight : 0;
    }
  }
};

export const applyDevice = async (page, devTools, { viewport, insets }) => {
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
};

/** Applies `variant` to the open page and resolves to its PNG. */
export const captureVariant = async ({ page, devTools, requests }, variant) => {
  const { colorScheme = 'light', language = 'en', fontScale = 1 } = variant;
  await page.evaluate(
    settings => {
      window.displaySettings.fontScale = settings.fontScale;
      return window.displaySettings.setLanguage(settings.language);
    },
    { language, fontScale },
  );
  await page.emulateMedia({ colorScheme });
  await applyDevice(page, devTools, variant);
  await page.evaluate(waitForPaint);
  if (fontScale !== 1) {
    await page.evaluate(() => window.displaySettings.enlargeText());
  }
  if (variant.isScrolled || variant.language) {
    await page.evaluate(scrollContent, variant.isScrolled);
  }
  await requests.waitUntilIdle();
  await page.evaluate(waitForPaint);
  return page.screenshot();
};
