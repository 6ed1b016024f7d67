import { passesAllergenFilter } from '../../src/utils/allergens';

test.each([
  ['contains the allergen', ['milk'], [], ['milk'], false],
  ['may contain the allergen', [], ['milk'], ['milk'], false],
  ['has undeclared allergens', null, [], ['milk'], false],
  ['contains only another allergen', ['eggs'], [], ['milk'], true],
  ['is undeclared, with an empty filter', null, [], [], true],
])(
  'allergen filter on an item that %s',
  (_description, allergens, mayContainAllergens, excluded, expected) => {
    expect(
      passesAllergenFilter({ allergens, mayContainAllergens }, excluded),
    ).toBe(expected);
  },
);
