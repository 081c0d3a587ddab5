// A browser has no system font scale, so these two steps imitate 200 %.

/** Makes `useWindowDimensions` report a font scale of 2 after the page reloads. */
export async function reportDoubleFontScale(page) {
  await page.route(/index\.bundle/, async route => {
    const response = await route.fetch();
    const bundle = await response.text();
    await route.fulfill({
      response,
      body: bundle.replaceAll('fontScale: 1,', 'fontScale: 2,'),
    });
  });
  await page.reload();
}

/** Doubles the size of the text that is on the page now, except icons, LCD cells and tab labels. It ignores `maxFontSizeMultiplier`. */
export function doubleTextSize(page) {
  return page.evaluate(`
    [...document.querySelectorAll('[dir=auto], [dir=auto] span')]
      .filter(element => !element.closest('[role=tablist], [role=img]'))
      .map(element => {
        const {fontFamily, fontSize, lineHeight} = getComputedStyle(element);
        return {style: element.style, fontFamily, fontSize, lineHeight};
      })
      .filter(({fontFamily}) => fontFamily !== 'MaterialDesignIcons')
      .forEach(({style, fontSize, lineHeight}) => {
        style.fontSize = 2 * parseFloat(fontSize) + 'px';
        style.lineHeight = 2 * parseFloat(lineHeight) + 'px';
      });
  `);
}
