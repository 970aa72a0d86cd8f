// react-native-web has no font scale, so the capture imitates a phone's.

/** Runs in the page, so it cannot use anything else from this module. */
function observeTexts(fontScale) {
  const { document, getComputedStyle, MutationObserver } = globalThis;
  const scaledElements = new WeakSet();

  // These props never reach the DOM, so they are read from the React fibers.
  function getTextScale(element) {
    const key = Object.keys(element).find((name) => /^__reactFiber/.test(name));
    let fiber = element[key]?.return;
    for (; fiber && typeof fiber.type !== "string"; fiber = fiber.return) {
      const props = fiber.memoizedProps ?? {};
      if (props.allowFontScaling === false) {
        return 1;
      }
      if (props.maxFontSizeMultiplier) {
        return Math.min(fontScale, props.maxFontSizeMultiplier);
      }
    }
    return fontScale;
  }

  function measureText(element) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  }

  function scaleNewTexts() {
    const texts = [...document.querySelectorAll("[dir=auto], [dir=auto] span")]
      .filter((element) => !scaledElements.has(element))
      .map(measureText);
    for (const { element, fontSize, lineHeight } of texts) {
      const scale = getTextScale(element);
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      scaledElements.add(element);
    }
  }

  new MutationObserver(scaleNewTexts).observe(document, {
    childList: true,
    subtree: true,
  });
}

/** Scales each Text and TextInput of `page`, up to its maxFontSizeMultiplier. */
export function scaleTexts(page, fontScale) {
  return page.addInitScript(observeTexts, fontScale);
}

/** Returns `bundle` with `fontScale` as the value that Dimensions reports. */
export function replaceFontScale(bundle, fontScale) {
  return String(bundle).replaceAll("fontScale: 1,", `fontScale: ${fontScale},`);
}
