import fs from 'node:fs';
import path from 'node:path';
import { renderHtml, toDataUrl } from './renderHtml';

const MAX_IMAGES_PER_SHEET = 16;

const STYLE = `
  main { display: flex; flex-wrap: wrap; gap: 12px 32px; width: fit-content;
    max-width: 3000px; padding: 12px; background: #888; font: bold 22px sans-serif; }
  img { margin-right: 8px; vertical-align: top; }
  h2 { margin: 0 0 4px; font: inherit; }`;

const renderScene = ({ title, images }) =>
  `<section><h2>${title}</h2>${images
    .map(image => `<img src="${toDataUrl(image)}">`)
    .join('')}</section>`;

const splitIntoSheets = captures => {
  const sheets = [];
  let imageCount = Infinity;
  for (const capture of captures) {
    if (imageCount + capture.images.length > MAX_IMAGES_PER_SHEET) {
      sheets.push([]);
      imageCount = 0;
    }
    sheets.at(-1).push(capture);
    imageCount += capture.images.length;
  }
  return sheets;
};

/** Writes `captures`, each `{title, images}`, to `<pathPrefix>-1.png` and onwards. */
export const writeContactSheets = async (browser, captures, pathPrefix) => {
  fs.mkdirSync(path.dirname(pathPrefix), { recursive: true });
  for (const [index, sheet] of splitIntoSheets(captures).entries()) {
    await renderHtml(
      browser,
      `<style>${STYLE}</style><main>${sheet.map(renderScene).join('')}</main>`,
      {
        path: `${pathPrefix}-${index + 1}.png`,
        viewport: { width: 3100, height: 900 },
      },
    );
  }
};
