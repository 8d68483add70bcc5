import { Dimensions } from 'react-native';

/**
 * Stands in for Dynamic Type in layout code. react-native-web always reports a `fontScale` of 1;
 * from the next resize on, it reports the root element's `--font-scale` instead.
 */
export function reportFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    const value = getComputedStyle(document.documentElement).getPropertyValue('--font-scale');
    window.fontScale = Number(value || 1);
  });
}
