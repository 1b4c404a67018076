import {SAMPLE_ACCOUNTS} from '../../../dev/samples/accounts';
import {addInvite, addNewUser, NEW_USER_EMAIL} from '../arrangements';
import {BUSY_PROJECT, type DemoPhone} from '../DemoPhone';
import type {Journey} from '../journey';

const openInvite = (phone: DemoPhone, token: string) =>
  phone.page.goto(`/invite/${token}`);

export const teamJourneys: Record<string, Journey> = {
  'team of a manager': {
    arrange(state) {
      addInvite(state, NEW_USER_EMAIL, 'pending');
      addInvite(state, 'piet.de.vries@example.com', 'expired');
    },
    scenes: {
      team: async phone => {
        await phone.openProject(BUSY_PROJECT);
        await phone.selectTab('projects.tabs.team');
      },
      'team-member-menu': phone => phone.pressRow('Jonas Weber'),
      'team-role-dialog': phone => phone.pressKeys('team.changeRole'),
      'team-invite-menu': async phone => {
        await phone.pressKeys('common.cancel');
        await phone.pressRow(NEW_USER_EMAIL);
      },
      'team-revoke-dialog': phone => phone.pressKeys('invites.revoke'),
      'invite-form': phone =>
        phone.pressKeys('common.cancel', 'team.inviteMember'),
      'invite-form-error': async phone => {
        await phone.fillField('common.email', SAMPLE_ACCOUNTS.welder.email);
        await phone.pressKeys('invites.send');
        await phone.waitForKey('errors.already_a_member');
      },
      'invite-denied': async phone => {
        await openInvite(phone, 'pending');
        await phone.waitForKey('invites.wrongAccountTitle');
      },
    },
  },
  'team of a welder': {
    email: SAMPLE_ACCOUNTS.welder.email,
    scenes: {
      'team-welder': async phone => {
        await phone.openProject(BUSY_PROJECT);
        await phone.selectTab('projects.tabs.team');
      },
      'team-leave-dialog': phone => phone.pressKeys('team.leave'),
    },
  },
  'received invite': {
    email: NEW_USER_EMAIL,
    arrange(state) {
      addNewUser(state);
      addInvite(state, NEW_USER_EMAIL, 'pending');
      addInvite(state, NEW_USER_EMAIL, 'expired');
    },
    scenes: {
      'projects-invited': phone => phone.waitForKey('invites.received'),
      invite: async phone => {
        await openInvite(phone, 'pending');
        await phone.waitForKey('common.roles.welder');
      },
      'invite-expired': async phone => {
        await openInvite(phone, 'expired');
        await phone.waitForKey('invites.unavailable.expiredTitle');
      },
    },
  },
  'no invite': {
    email: NEW_USER_EMAIL,
    arrange: addNewUser,
    scenes: {
      'projects-empty-member': phone => phone.waitForKey('projects.emptyTitle'),
    },
  },
};
