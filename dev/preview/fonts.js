import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import FrauncesSemiBold from '../../src/assets/fonts/Fraunces-SemiBold.ttf';
import NunitoSansBold from '../../src/assets/fonts/NunitoSans-Bold.ttf';
import NunitoSansExtraBold from '../../src/assets/fonts/NunitoSans-ExtraBold.ttf';
import NunitoSansRegular from '../../src/assets/fonts/NunitoSans-Regular.ttf';
import NunitoSansSemiBold from '../../src/assets/fonts/NunitoSans-SemiBold.ttf';

const FONT_URLS = {
  MaterialDesignIcons,
  'Fraunces-SemiBold': FrauncesSemiBold,
  'NunitoSans-Bold': NunitoSansBold,
  'NunitoSans-ExtraBold': NunitoSansExtraBold,
  'NunitoSans-Regular': NunitoSansRegular,
  'NunitoSans-SemiBold': NunitoSansSemiBold,
};

/** Loads the fonts that the native projects bundle, under the same family names. */
export const loadFonts = () =>
  Promise.all(
    Object.entries(FONT_URLS).map(async ([family, url]) =>
      document.fonts.add(await new FontFace(family, `url(${url})`).load()),
    ),
  );
