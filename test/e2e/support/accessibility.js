import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'radio',
  'searchbox',
  'switch',
  'tab',
  'textbox',
];

// The rules that also hold on a phone; the others concern a web page's structure.
const AXE_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-roles',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'role-img-alt',
];

const findAxeViolations = async page => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(AXE_RULES)
    .analyze();
  return violations.flatMap(({ nodes }) =>
    nodes.map(({ html, failureSummary }) => `${failureSummary}\n${html}`),
  );
};

/** Runs in the page. A phone's screen reader cannot reach a nested control. */
const findControlViolations = (controls, minSize) =>
  controls.flatMap(control => {
    const name = control.ariaLabel ?? control.textContent;
    const { offsetWidth: width, offsetHeight: height } = control;
    const isNested = controls.some(
      other => other !== control && other.contains(control),
    );
    return [
      Math.min(width, height) < minSize && `"${name}" is ${width} by ${height}`,
      isNested && `"${name}" is inside another control`,
    ].filter(Boolean);
  });

/** Fails for an unnamed, small or nested control, and for low-contrast text. */
export const expectAccessible = async page => {
  const controls = CONTROL_ROLES.map(role => page.getByRole(role)).reduce(
    (all, locator) => all.or(locator),
  );
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(
    0,
  );

  const violations = [
    ...(await findAxeViolations(page)),
    ...(await controls.evaluateAll(findControlViolations, MIN_TARGET_SIZE)),
  ];

  expect.soft(violations).toEqual([]);
};
