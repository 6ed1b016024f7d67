import fs from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../../dev/stack/paths';
import { test } from '../support';
import { writeContactSheets } from './contactSheets';
import { openScene } from './openScene';
import { SCENES_BY_GROUP } from './scenes';
import { ALL_VARIANTS, BASE_VARIANTS, captureVariant } from './variants';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

const captureScene = async (fixtures, scene, state, title) => {
  const context = await openScene(fixtures, scene, state);
  const directory = path.join(OUTPUT_DIRECTORY, 'images', title);
  const images = [];
  fs.mkdirSync(directory, { recursive: true });
  for (const variant of state === 'populated' ? ALL_VARIANTS : BASE_VARIANTS) {
    const image = await captureVariant(context, variant);
    fs.writeFileSync(path.join(directory, `${variant.name}.png`), image);
    images.push(image);
  }
  await context.page.unrouteAll({ behavior: 'ignoreErrors' });
  return { title, images };
};

const describeScreen = (sheetName, scenes) => {
  const captures = [];
  // One worker captures all scenes of a screen, and then writes their contact sheets.
  test.describe.configure({ mode: 'default' });
  test.afterAll(({ browser }) =>
    writeContactSheets(
      browser,
      captures,
      path.join(OUTPUT_DIRECTORY, 'sheets', sheetName),
    ),
  );

  for (const scene of scenes) {
    for (const state of scene.states ?? ['populated']) {
      const title = [sheetName, scene.name, state].filter(Boolean).join('-');
      test(title, async ({ api, openApp, origin, stack }) => {
        const fixtures = { api, openApp, origin, stack };
        captures.push(await captureScene(fixtures, scene, state, title));
      });
    }
  }
};

for (const [group, scenes] of Object.entries(SCENES_BY_GROUP)) {
  for (const screenName of new Set(scenes.map(({ screen }) => screen))) {
    test.describe(() =>
      describeScreen(
        `${group}-${screenName}`,
        scenes.filter(({ screen }) => screen === screenName),
      ),
    );
  }
}
