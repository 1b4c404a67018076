import {SAMPLE_ACCOUNTS} from '../../../dev/samples/accounts';
import {NEW_USER_EMAIL} from '../arrangements';
import {BUSY_PROJECT, type DemoPhone} from '../DemoPhone';
import type {Journey} from '../journey';

async function enterCode(phone: DemoPhone, email: string) {
  await phone.panel.root.getByText(email).waitFor();
  const code = await phone.panel.root.locator('.sign-in-code').innerText();
  await phone.fillField('auth.codeLabel', code);
}

export const accountJourneys: Record<string, Journey> = {
  'first sign-in': {
    email: null,
    scenes: {
      'sign-in': phone => phone.waitForKey('auth.title'),
      'sign-in-offline': async phone => {
        await phone.panel.setNetwork('offline');
        await phone.fillField('common.email', NEW_USER_EMAIL);
        await phone.pressKeys('auth.sendCode');
        await phone.waitForKey('errors.network');
      },
      'sign-in-code': async phone => {
        await phone.panel.setNetwork('online');
        await phone.pressKeys('auth.sendCode');
        await phone.fillField('auth.codeLabel', '481');
      },
      'sign-in-code-error': async phone => {
        await phone.fillField('auth.codeLabel', '481207');
        await phone.waitForKey('errors.invalid_code');
      },
      'sign-in-profile': async phone => {
        await phone.fillField('auth.codeLabel', '');
        await enterCode(phone, NEW_USER_EMAIL);
        await phone.waitForKey('auth.welcomeTitle');
      },
      'projects-empty': async phone => {
        await phone.completeProfile('Lena Fischer');
        await phone.waitForKey('projects.emptyTitle');
      },
      'projects-completed-empty': phone =>
        phone.selectTab('projects.completed'),
      'queue-empty': phone => phone.pressKeys('sync.title'),
    },
  },
  'profile and deletion': {
    scrollTargets: {
      'deletion-successor': phone => phone.getHeading(BUSY_PROJECT.name),
    },
    scenes: {
      profile: phone => phone.pressKeys('profile.title'),
      deletion: async phone => {
        await phone.pressRow(phone.t('deletion.request'));
        await phone.waitForKey('deletion.keptTitle');
      },
      'deletion-successor': phone => phone.chooseOption('Jonas Weber'),
      'deletion-dialog': phone => phone.pressKeys('deletion.submit'),
      'deletion-requested': async phone => {
        await phone.pressKeys('deletion.confirm');
        await phone.waitForKey('auth.title');
        await phone.skipSeconds(1);
      },
      'deletion-pending': async phone => {
        await phone.page.goto(`/?login=${SAMPLE_ACCOUNTS.manager.email}`);
        await phone.waitForKey('deletion.pendingTitle');
      },
    },
  },
};
