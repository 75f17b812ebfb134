import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web drops the font-scaling props, so they are read from React's tree. */
function getMaxFontScale(element: Element): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Emulates the system's text size. Only a browser in mobile mode applies `text-size-adjust`. */
export function emulateFontScale(fontScale: number): void {
  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  new MutationObserver(() => {
    document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea').forEach((element) => {
      const scale = Math.min(fontScale, getMaxFontScale(element));
      element.style.setProperty('text-size-adjust', `${scale * 100}%`);
    });
  }).observe(document.body, { childList: true, subtree: true });
}
