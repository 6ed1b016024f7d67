export const toDataUrl = png =>
  `data:image/png;base64,${png.toString('base64')}`;

/** Writes a screenshot of the `main` element of `html` to `path`. */
export const renderHtml = async (browser, html, { path, viewport }) => {
  const page = await browser.newPage({ viewport });
  await page.setContent(html);
  await page.locator('main').screenshot({ path });
  await page.close();
};
