/** Returns the allergens in `excludedAllergens` that `item` contains or may contain. */
export const findExcludedAllergens = (item, excludedAllergens) =>
  excludedAllergens.filter(
    allergen =>
      item.allergens?.includes(allergen) ||
      item.mayContainAllergens.includes(allergen),
  );

/** An item with undeclared (null) allergens passes only an empty filter. */
export const passesAllergenFilter = (item, excludedAllergens) =>
  excludedAllergens.length === 0 ||
  (item.allergens !== null &&
    findExcludedAllergens(item, excludedAllergens).length === 0);
