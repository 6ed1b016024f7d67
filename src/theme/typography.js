// Each weight is its own family, named by its PostScript name, so that one
// fontFamily resolves on Android and iOS. Do not combine with fontWeight.
export const fonts = {
  title: 'Fraunces-SemiBold',
  regular: 'NunitoSans-Regular',
  semiBold: 'NunitoSans-SemiBold',
  bold: 'NunitoSans-Bold',
  extraBold: 'NunitoSans-ExtraBold',
};

export const typography = {
  display: { fontFamily: fonts.title, fontSize: 36, lineHeight: 44 },
  headline: { fontFamily: fonts.title, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: fonts.title, fontSize: 22, lineHeight: 28 },
  sectionTitle: { fontFamily: fonts.title, fontSize: 19, lineHeight: 25 },
  price: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28 },
  cardTitle: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 17 },
};

/** Font scale limit for titles and for labels in fixed-width controls. */
export const LIMITED_FONT_SCALE = 1.4;
