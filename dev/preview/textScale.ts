/** Emulates a phone's system text size, which neither a browser nor react-native-web has. */
import { Dimensions, type TextProps } from 'react-native';

const SCALE_VARIABLE = '--text-scale';

interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: TextProps | null;
}

/** react-native-web writes neither limiting prop to the DOM, so this reads them from React's tree. */
function getScaleLimit(element: Element): number {
  const [, elementFiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ??
    [];
  let fiber: Fiber | null = elementFiber?.return;
  while (fiber && !(fiber.stateNode instanceof Element)) {
    const { allowFontScaling, maxFontSizeMultiplier } =
      fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
    fiber = fiber.return;
  }
  return Infinity;
}

function scaleTextStyles(fontScale: number): void {
  const rules = [...document.styleSheets]
    .flatMap(sheet => [...sheet.cssRules])
    .filter(rule => rule instanceof CSSStyleRule);
  for (const { style } of rules) {
    for (const property of ['fontSize', 'lineHeight'] as const) {
      if (style[property].endsWith('px')) {
        style[property] =
          `calc(${style[property]} * var(${SCALE_VARIABLE}, ${fontScale}))`;
      }
    }
  }
}

function applyScaleLimits(fontScale: number): void {
  // react-native-web gives every outermost `Text` a `dir` attribute.
  for (const element of document.querySelectorAll<HTMLElement>('[dir]')) {
    const scale = Math.min(fontScale, getScaleLimit(element));
    element.style.setProperty(SCALE_VARIABLE, String(scale));
  }
}

/** Call it once, before the app that should use `fontScale` starts. */
export function emulateTextScale(fontScale: number): void {
  Object.assign(Dimensions.get('window'), { fontScale });
  Dimensions.addEventListener('change', dimensions =>
    Object.assign(dimensions.window, { fontScale }),
  );
  scaleTextStyles(fontScale);
  new MutationObserver(() => applyScaleLimits(fontScale)).observe(
    document.body,
    { childList: true, subtree: true },
  );
}
