// Constructing an Intl formatter crosses into platform code on Hermes and is
// too slow to repeat for each list row.
const createCachedFactory = Formatter => {
  const formatters = new Map();
  return (locale, options) => {
    const cacheKey = JSON.stringify([locale, options]);
    if (!formatters.has(cacheKey)) {
      formatters.set(cacheKey, new Formatter(locale, options));
    }
    return formatters.get(cacheKey);
  };
};

export const getDateTimeFormat = createCachedFactory(Intl.DateTimeFormat);
export const getNumberFormat = createCachedFactory(Intl.NumberFormat);
