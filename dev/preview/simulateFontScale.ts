import {Dimensions, Text, TextInput, type TextProps} from 'react-native';

const DEFAULT_BROWSER_FONT_SIZE = 16;
const TEXT_SELECTOR = '[dir], [dir] span, input, textarea';
const SCALED_TEXT_STYLES = `
  [style*="--font-scale"] {
    font-size: calc(var(--font-size) * var(--font-scale)) !important;
    line-height: calc(var(--line-height) * var(--font-scale)) !important;
  }
`;

interface Fiber {
  type: unknown;
  memoizedProps: TextProps;
  return: Fiber | null;
}

/** react-native-web drops the scaling props, so they are read from React's tree. Nested text inherits them. */
function getTextProps(element: HTMLElement): TextProps {
  let fiber: Fiber | null = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  let props: TextProps = {};
  for (; fiber; fiber = fiber.return) {
    if (fiber.type === Text || fiber.type === TextInput) {
      props = {...fiber.memoizedProps, ...props};
    }
  }
  return props;
}

function scaleTexts(styleSheet: CSSStyleSheet, fontScale: number): void {
  styleSheet.disabled = true;
  const texts = Array.from(
    document.querySelectorAll<HTMLElement>(TEXT_SELECTOR),
    element => {
      const {fontSize, lineHeight} = getComputedStyle(element);
      const props = getTextProps(element);
      const maxScale =
        props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
      const scale = Math.min(fontScale, maxScale ?? fontScale);
      return {element, fontSize, lineHeight, props, scale};
    },
  );
  for (const {element, fontSize, lineHeight, scale} of texts) {
    element.style.setProperty('--font-size', fontSize);
    element.style.setProperty('--line-height', lineHeight);
    element.style.setProperty('--font-scale', String(scale));
  }
  styleSheet.disabled = false;
  for (const {element, props, scale} of texts) {
    if (
      props.adjustsFontSizeToFit &&
      element.scrollWidth > element.clientWidth
    ) {
      // Both widths are rounded to whole pixels.
      const fitRatio = (element.clientWidth - 1) / element.scrollWidth;
      element.style.setProperty('--font-scale', String(scale * fitRatio));
    }
  }
}

/** Treats the browser's default font size as the phone's system text size, which react-native-web fixes at 1. */
export function simulateFontScale(): void {
  const fontScale =
    parseFloat(getComputedStyle(document.documentElement).fontSize) /
    DEFAULT_BROWSER_FONT_SIZE;
  if (fontScale === 1) {
    return;
  }
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', () => {
    Dimensions.get('window').fontScale = fontScale;
  });
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(SCALED_TEXT_STYLES);
  document.adoptedStyleSheets.push(styleSheet);
  new MutationObserver(() => scaleTexts(styleSheet, fontScale)).observe(
    document.body,
    {childList: true, characterData: true, subtree: true},
  );
}
