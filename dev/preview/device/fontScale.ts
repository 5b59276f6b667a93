import { Dimensions, type ScaledSize, type TextProps } from 'react-native';
import { applySetting, subscribeToSetting, useDeviceStore } from './deviceStore';

interface ReactFiber {
  memoizedProps: TextProps | null;
  return: ReactFiber | null;
  stateNode: unknown;
}

/** Makes `Dimensions`, and so `useWindowDimensions`, report the device's font scale. */
function reportFontScale(): void {
  const getBrowserSize = Dimensions.get.bind(Dimensions);
  const addBrowserListener = Dimensions.addEventListener.bind(Dimensions);
  // `useWindowDimensions` requires the same object until a value changes.
  const scaledSizes = new WeakMap<ScaledSize, ScaledSize>();

  Dimensions.get = dimension => {
    const size = getBrowserSize(dimension);
    const { fontScale } = useDeviceStore.getState();
    if (scaledSizes.get(size)?.fontScale !== fontScale) {
      scaledSizes.set(size, { ...size, fontScale });
    }
    return scaledSizes.get(size)!;
  };

  Dimensions.addEventListener = (type, handler) => {
    const notify = () =>
      handler({ window: Dimensions.get('window'), screen: Dimensions.get('screen') });
    const subscription = addBrowserListener(type, notify);
    const unsubscribe = subscribeToSetting('fontScale', notify);
    return {
      remove() {
        subscription.remove();
        unsubscribe();
      },
    };
  };
}

/** react-native-web drops the props that limit scaling, so they are read from the React tree. */
function getFontScaleLimit(element: HTMLElement): number | null {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let fiber = (entry?.[1] as ReactFiber | undefined)?.return;
  for (; fiber && !(fiber.stateNode instanceof Element); fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) {
      return 1;
    }
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
  }
  return null;
}

function scaleFontProperties(style: CSSStyleDeclaration): void {
  for (const property of ['font-size', 'line-height']) {
    const value = style.getPropertyValue(property);
    if (value.endsWith('px')) {
      style.setProperty(property, `calc(${value} * var(--font-scale))`);
    }
  }
}

function scaleText(): void {
  for (const rule of [...document.styleSheets].flatMap(sheet => [...sheet.cssRules])) {
    if (rule instanceof CSSStyleRule) {
      scaleFontProperties(rule.style);
    }
  }
  for (const element of document.querySelectorAll<HTMLElement>('[dir], span, input, textarea')) {
    scaleFontProperties(element.style);
    const limit = getFontScaleLimit(element);
    if (limit !== null) {
      element.style.setProperty('--font-scale', `min(var(--system-font-scale), ${limit})`);
    }
  }
}

/** Emulates the system text size: it scales font sizes and line heights, and nothing else. */
export function emulateFontScale(): void {
  reportFontScale();
  const observer = new MutationObserver(() => {
    scaleText();
    observer.takeRecords();
  });
  applySetting('fontScale', fontScale => {
    document.documentElement.style.setProperty('--system-font-scale', String(fontScale));
    document.documentElement.style.setProperty('--font-scale', String(fontScale));
    observer.disconnect();
    if (fontScale !== 1) {
      scaleText();
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributeFilter: ['class', 'style'],
      });
    }
  });
}
