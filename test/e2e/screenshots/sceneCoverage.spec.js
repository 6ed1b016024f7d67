import fs from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../../dev/stack/paths';
import { expect, test } from '../support';
import { SCENES_BY_GROUP } from './scenes';

const NAVIGATION_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/navigation');
// The route Name renders src/screens/<group>/NameScreen.js.
const ROUTE_NAME_PATTERN = /(?<=screens\/\w+\/)\w+(?=Screen')/g;

const listRouteNames = () =>
  fs
    .readdirSync(NAVIGATION_DIRECTORY)
    .map(name => fs.readFileSync(path.join(NAVIGATION_DIRECTORY, name), 'utf8'))
    .flatMap(source => source.match(ROUTE_NAME_PATTERN) ?? []);

test('every registered route has a screenshot scene', () => {
  const scenes = Object.values(SCENES_BY_GROUP).flat();

  expect(new Set(scenes.map(({ screen }) => screen))).toEqual(
    new Set(listRouteNames()),
  );
});
