import AxeBuilder from '@axe-core/playwright';

import {TOUCH_TARGET} from '../../../stylesheets/tokens';
import type {Phone} from './Phone';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/** Only a browser needs a tab stop on a scroll view in order to scroll it. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

const FRAME_SELECTOR = 'iframe[title="Phone"]';

/** react-native-notifier keeps an empty button above the screen, where a phone cannot focus it. */
const HIDDEN_BANNER_SELECTOR = '[style*="translateY(-"] > button';

const CONTROL_SELECTOR = ['button', 'checkbox', 'radio', 'tab']
  .map(role => `[role=${role}]:not(${HIDDEN_BANNER_SELECTOR})`)
  .join(',');

async function findAxeViolations({page}: Phone): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    // The default mode opens another page for each run.
    .setLegacyMode()
    .include([FRAME_SELECTOR, 'body'])
    .exclude([FRAME_SELECTOR, HIDDEN_BANNER_SELECTOR])
    .options({resultTypes: ['violations']})
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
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
