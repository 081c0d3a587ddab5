/** Returns one line for each serious or critical violation that axe-core finds on the page. */
export async function findAccessibilityViolations(page) {
  await page.addScriptTag({path: require.resolve('axe-core')});
  const {violations} = await page.evaluate(
    'axe.run({resultTypes: ["violations"]})',
  );
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(({html}) => `${id}: ${html.replace(/ class="[^"]*"/g, '')}`),
    );
}
