import axe from 'axe-core';

import {TOUCH_TARGET} from '../../../stylesheets/tokens';
import type {Phone} from './Phone';

declare global {
  interface Window {
    axe?: typeof axe;
  }
}

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

const AXE_OPTIONS: axe.RunOptions = {
  runOnly: WCAG_TAGS,
  resultTypes: ['violations'],
  selectors: false,
  // These concern a browser's tab order, which the phone app does not have.
  rules: {
    'aria-hidden-focus': {enabled: false},
    'scrollable-region-focusable': {enabled: false},
  },
};

const CONTROL_SELECTOR = ['button', 'checkbox', 'radio', 'tab']
  .map(role => `[role=${role}]:not([aria-hidden=true] *)`)
  .join(',');

/** Runs in the app's frame only, and loads axe once per start of the app. */
async function findAxeViolations({page}: Phone): Promise<string[]> {
  const frame = page.frame('phone');
  if (!frame) {
    throw new Error('The page has no frame named "phone"');
  }
  if (await frame.evaluate(() => window.axe === undefined)) {
    await frame.addScriptTag({content: axe.source});
  }
  const violations = await frame.evaluate(
    async options => (await window.axe?.run('body', options))?.violations,
    AXE_OPTIONS,
  );
  if (!violations) {
    throw new Error('axe did not load in the frame named "phone"');
  }
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

function findSmallControls({app}: Phone): Promise<string[]> {
  return app
    .locator(CONTROL_SELECTOR)
    .filter({visible: true})
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(
            control =>
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map(
            ({ariaLabel, innerText, offsetWidth, offsetHeight}) =>
              `touch-target: ${offsetWidth}x${offsetHeight} "${
                ariaLabel ?? innerText
              }"`,
          ),
      TOUCH_TARGET,
    );
}

/** Checks the labels, roles, contrast and touch targets of the app's current screen. */
export async function findAccessibilityViolations(phone: Phone) {
  return [
    ...(await findAxeViolations(phone)),
    ...(await findSmallControls(phone)),
  ];
}
