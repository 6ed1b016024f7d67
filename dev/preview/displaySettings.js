import { Dimensions } from 'react-native';
import i18n from '../../src/i18n';

/** react-native-web drops the scaling props, so they are read from React's tree. */
const getMaxFontScale = element => {
  const fiberKey = Object.keys(element).find(key =>
    key.startsWith('__reactFiber'),
  );
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } =
      fiber.memoizedProps ?? {};
    if (allowFontScaling === false || maxFontSizeMultiplier) {
      return maxFontSizeMultiplier ?? 1;
    }
  }
  return Infinity;
};

/** Enlarges the text that is on screen now, as a phone's font scale would. */
const enlargeText = fontScale => {
  const measurements = [
    ...document.querySelectorAll(
      '[dir=auto], [dir=auto] span, input, textarea',
    ),
  ].map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
};

/** Lets the screenshot script approximate a phone's settings without a reload. */
export const exposeDisplaySettings = () => {
  const settings = {
    // Reaches useWindowDimensions on the next resize.
    fontScale: 1,
    enlargeText: () => enlargeText(settings.fontScale),
    setLanguage: async language => {
      await i18n.changeLanguage(language);
    },
  };
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = settings.fontScale;
  });
  window.displaySettings = settings;
};
