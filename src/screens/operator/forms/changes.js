/** Returns the entries of `body` that differ from those of `previousBody`. */
export const getChangedFields = (previousBody, body) =>
  Object.fromEntries(
    Object.entries(body).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(previousBody[name]),
    ),
  );
