/** Returns one line for each serious or critical violation that axe-core finds on the page. */
async function findAxeViolations(page) {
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

/** Returns one line for each visible control that is smaller than 44 pt. */
function findSmallTouchTargets(page) {
  return page
    .locator(
      '[role=button], [role=switch], [role=radio], [role=slider], [role=tab], input',
    )
    .filter({visible: true})
    .evaluateAll(controls =>
      controls
        .filter(
          control => Math.min(control.offsetWidth, control.offsetHeight) < 44,
        )
        .map(
          control =>
            `touch target under 44 pt: ${control.ariaLabel ?? control.textContent}`,
        ),
    );
}

export async function findAccessibilityViolations(page) {
  return [
    ...(await findAxeViolations(page)),
    ...(await findSmallTouchTargets(page)),
  ];
}
