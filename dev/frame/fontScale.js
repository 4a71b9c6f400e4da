import { Dimensions } from 'react-native';

/** The elements that react-native-web renders for Text and TextInput. */
const UNSCALED_TEXT_SELECTOR = '#root [dir="auto"]:not([data-font-scale])';

/** react-native-web drops this prop, so it is read from the element's React fiber. */
function getMaxFontSizeMultiplier(element) {
  const fiberKey = Object.keys(element).find(key =>
    key.startsWith('__reactFiber'),
  );
  let fiber = element[fiberKey].return;
  while (typeof fiber.type !== 'string') {
    if (fiber.memoizedProps?.allowFontScaling === false) {
      return 1;
    }
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    fiber = fiber.return;
  }
  return Infinity;
}

function scaleText(element, fontScale) {
  const scale = Math.min(fontScale, getMaxFontSizeMultiplier(element));
  const { fontSize, lineHeight } = getComputedStyle(element);
  element.dataset.fontScale = scale;
  element.style.fontSize = `calc(${fontSize} * ${scale})`;
  element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
}

/** Scales all text as the system's text size setting does on a phone. */
export function applyFontScale(fontScale) {
  function reportFontScale() {
    Dimensions.get('window').fontScale = fontScale;
  }

  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
  new MutationObserver(() => {
    document
      .querySelectorAll(UNSCALED_TEXT_SELECTOR)
      .forEach(element => scaleText(element, fontScale));
  }).observe(document.body, { childList: true, subtree: true });
}
