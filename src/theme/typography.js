// Each weight is a family of its own, under its PostScript name, which iOS and Android both resolve.
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
};

const numerals = { fontFamily: fonts.extraBold, fontVariant: ['tabular-nums'] };

export const typography = {
  title: { fontFamily: fonts.extraBold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  subtitle: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  value: { ...numerals, fontSize: 32, lineHeight: 38, letterSpacing: -1 },
  smallValue: { ...numerals, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  strongBody: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  strongLabel: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
};
