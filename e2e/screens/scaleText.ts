import type { Page } from '@playwright/test';

import { maxFontScales, type TextVariant, textVariants } from '@/infrastructure/theme/typography';

const STYLE_ID = 'large-text';

/** Imitates Dynamic Type at 200%, which react-native-web ignores, within each variant's limit. */
export async function setLargeText(page: Page, isLarge: boolean): Promise<void> {
  const rules = Object.entries(textVariants).map(([variant, { fontSize, lineHeight }]) => {
    const scale = Math.min(2, maxFontScales[variant as TextVariant]);
    // Icons have no Outfit font family and keep their size, as on iOS.
    return `[style*="Outfit"][style*="font-size: ${fontSize}px"] {
      font-size: ${fontSize * scale}px !important;
      line-height: ${lineHeight * scale}px !important;
    }`;
  });
  await page.evaluate(
    ({ id, css }) => {
      const style = document.getElementById(id) ?? document.createElement('style');
      document.head.append(Object.assign(style, { id, textContent: css }));
    },
    { id: STYLE_ID, css: isLarge ? rules.join('\n') : '' },
  );
}
