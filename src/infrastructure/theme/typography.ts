export const fontFamilies = {
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semiBold: 'Outfit_600SemiBold',
  bold: 'Outfit_700Bold',
} as const;

const { regular, medium, semiBold, bold } = fontFamilies;

export const textVariants = {
  figure: { fontFamily: bold, fontSize: 36, lineHeight: 44 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: semiBold, fontSize: 19, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: medium, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof textVariants;

/** How far each variant follows Dynamic Type. Large and tightly packed text grows less. */
export const maxFontScales: Record<TextVariant, number> = {
  figure: 1.15,
  title: 1.3,
  heading: 1.4,
  body: 2,
  strong: 2,
  label: 2,
  small: 2,
  caption: 2,
  captionStrong: 2,
  tiny: 1.15,
};
