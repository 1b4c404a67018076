import path from 'node:path';

import {expect, test, type Locator} from '@playwright/test';

import {findAccessibilityViolations} from '../e2e/support/accessibility';
import type {DemoPhone} from './DemoPhone';
import {accountJourneys} from './journeys/account';
import {loadingJourneys} from './journeys/loading';
import {projectJourneys} from './journeys/projects';
import {teamJourneys} from './journeys/team';
import {weldJourneys} from './journeys/welds';
import {wizardJourneys} from './journeys/wizard';
import {
  CHECKED_LANGUAGE_TAG,
  OUTPUT_DIRECTORY,
  SCENE_PATTERN,
  VARIANTS,
} from './options';
import {startJourney} from './startJourney';

const JOURNEYS = {
  ...wizardJourneys,
  ...weldJourneys,
  ...projectJourneys,
  ...teamJourneys,
  ...loadingJourneys,
  ...accountJourneys,
};

async function captureScene(
  phone: DemoPhone,
  sceneName: string,
  scrollTarget?: Locator,
) {
  const languageTag = test.info().project.name;
  const checkedSchemes = new Set<string>();
  for (const variant of VARIANTS) {
    await phone.applyVariant(variant);
    await scrollTarget?.evaluate(element => element.scrollIntoView());
    await phone.captureScreen(
      path.join(
        OUTPUT_DIRECTORY,
        languageTag,
        variant.name,
        `${sceneName}.png`,
      ),
    );
    if (
      languageTag === CHECKED_LANGUAGE_TAG &&
      !checkedSchemes.has(variant.colorScheme)
    ) {
      checkedSchemes.add(variant.colorScheme);
      expect
        .soft(
          await findAccessibilityViolations(phone),
          `${sceneName} in ${variant.name}`,
        )
        .toEqual([]);
    }
  }
}

for (const [journeyName, journey] of Object.entries(JOURNEYS)) {
  const allScenes = Object.entries(journey.scenes);
  const scenes = allScenes.slice(
    0,
    allScenes.findLastIndex(([name]) => SCENE_PATTERN.test(name)) + 1,
  );
  if (scenes.length > 0) {
    test(journeyName, async ({page, locale}) => {
      const phone = await startJourney(page, locale, journey);
      for (const [sceneName, reachScene] of scenes) {
        await test.step(sceneName, async () => {
          await reachScene(phone);
          if (SCENE_PATTERN.test(sceneName)) {
            await captureScene(
              phone,
              sceneName,
              journey.scrollTargets?.[sceneName]?.(phone),
            );
          }
        });
      }
    });
  }
}
