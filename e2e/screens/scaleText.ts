import type { Page } from '@playwright/test';

import { maxFontScales, type TextVariant, textVariants } from '@/infrastructure/theme/typography';

const STYLE_ID = 'large-text';
const FONT_SCALE = 2;

/**
 * Imitates Dynamic Type at 200%, which react-native-web ignores, within each variant's limit.
 * A Text's own `maxFontSizeMultiplier` never reaches the DOM, so such text is smaller on iOS.
 */
export async function setLargeText(page: Page, isLarge: boolean): Promise<void> {
  const rules = Object.entries(textVariants).map(([variant, { fontSize, lineHeight }]) => {
    const scale = Math.min(FONT_SCALE, maxFontScales[variant as TextVariant]);
    // Icons have no Outfit font family and keep their size, as on iOS.
    return `[style*="Outfit"][style*="font-size: ${fontSize}px"] {
      font-size: ${fontSize * scale}px !important;
      line-height: ${lineHeight * scale}px !important;
    }`;
  });
  rules.push(`:root { --font-scale: ${FONT_SCALE} }`);
  await page.evaluate(
    ({ id, css }) => {
      const style = document.getElementById(id) ?? document.createElement('style');
      if (style.textContent === css) return;
      document.head.append(Object.assign(style, { id, textContent: css }));
      // Makes the preview report the new font scale to `useWindowDimensions`.
      visualViewport?.dispatchEvent(new Event('resize'));
    },
    { id: STYLE_ID, css: isLarge ? rules.join('\n') : '' },
  );
}
