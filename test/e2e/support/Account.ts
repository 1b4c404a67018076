import {randomUUID} from 'node:crypto';

import createClient, {type Client} from 'openapi-fetch';

import {SAMPLE_FITTINGS} from '../../../dev/samples/fittings';
import {renderPhotoJpeg} from '../../../dev/samples/photoJpeg';
import {e2eConfig} from '../../../dev/stack/stackConfig';
import type {
  Invite,
  InviteRole,
  ProfileInput,
  Project,
  ProjectCreate,
  User,
  Weld,
  WeldInput,
} from '../../../models/api';
import type {paths} from '../../../services/api/schema.generated';
import {buildWeldInput} from '../../factories';
import {captureSignInCode} from './mailbox';

export const API_URL = e2eConfig.apiUrl;

export const createUniqueEmail = () => `user-${randomUUID()}@example.com`;

/** Resolves to the response's data, and rejects for a status other than 2xx. */
export async function getData<Data>(
  request: Promise<{data?: Data; error?: unknown; response: Response}>,
): Promise<Data> {
  const {data, error, response} = await request;
  if (!response.ok) {
    throw new Error(
      `${response.url} answered ${response.status}: ${JSON.stringify(error)}`,
    );
  }
  // `data` is undefined only for a 204, whose generated type has no content.
  return data as Data;
}

/** A signed-in user of the real API, for arranging and checking server state. */
export class Account {
  private constructor(
    readonly email: string,
    readonly user: User,
    readonly accessToken: string,
    /** The typed client, for every route without a method here. */
    readonly client: Client<paths>,
  ) {}

  /** Signs up a new user with a unique email and a complete profile. */
  static async create(profile: Partial<ProfileInput> = {}): Promise<Account> {
    const email = createUniqueEmail();
    const anonymousClient = createClient<paths>({baseUrl: API_URL});
    const code = await captureSignInCode(email, () =>
      getData(anonymousClient.POST('/auth/code', {body: {email}})),
    );
    const {accessToken} = await getData(
      anonymousClient.POST('/auth/session', {body: {email, code}}),
    );
    const client = createClient<paths>({
      baseUrl: API_URL,
      headers: {Authorization: `Bearer ${accessToken}`},
    });
    const body = {
      displayName: 'Katrin Vogel',
      company: null,
      canCreateProjects: true,
      ...profile,
    };
    const user = await getData(client.PUT('/me', {body}));
    return new Account(email, user, accessToken, client);
  }

  createProject(overrides: Partial<ProjectCreate> = {}): Promise<Project> {
    const body = {
      id: randomUUID(),
      name: 'Bypass Road North',
      siteAddress: null,
      clientName: null,
      startDate: null,
      notes: null,
      timeZone: 'Europe/Berlin',
      ...overrides,
    };
    return getData(this.client.POST('/projects', {body}));
  }

  sendInvite(
    project: Project,
    email: string,
    role: InviteRole,
  ): Promise<Invite> {
    return getData(
      this.client.POST('/projects/{projectId}/invites', {
        params: {path: {projectId: project.id}},
        body: {email, role},
      }),
    );
  }

  /** Signs up a new user and makes them a member of `project`. */
  async addMember(
    project: Project,
    role: InviteRole,
    displayName = 'Jonas Weber',
  ): Promise<Account> {
    const member = await Account.create({
      displayName,
      canCreateProjects: false,
    });
    const {id: inviteId} = await this.sendInvite(project, member.email, role);
    await getData(
      member.client.POST('/me/invites/{inviteId}/acceptance', {
        params: {path: {inviteId}},
      }),
    );
    return member;
  }

  /** Uploads an ok weld of a d110 coupler, started now, with all of its photos. */
  async addWeld(
    project: Project,
    overrides: Partial<WeldInput> = {},
  ): Promise<Weld> {
    const startedAt = new Date().toISOString();
    const body = buildWeldInput({
      ...SAMPLE_FITTINGS.coupler,
      projectId: project.id,
      startedAt,
      unitStartedAt: startedAt,
      ...overrides,
    });
    const params = {path: {weldId: randomUUID()}};
    const weld = await getData(
      this.client.PUT('/welds/{weldId}', {params, body}),
    );
    for (let index = 0; index < body.photoCount; index += 1) {
      await this.uploadPhoto(weld, index);
    }
    return {...weld, receivedPhotoCount: body.photoCount};
  }

  /** Returns the first page, newest first. */
  async listWelds(project: Project): Promise<Weld[]> {
    const params = {path: {projectId: project.id}};
    const page = await getData(
      this.client.GET('/projects/{projectId}/welds', {params}),
    );
    return page.items;
  }

  private async uploadPhoto(weld: Weld, variant: number) {
    const jpeg = new Uint8Array(await renderPhotoJpeg(variant));
    const form = new FormData();
    form.append('id', randomUUID());
    form.append('takenAt', weld.startedAt);
    form.append('file', new Blob([jpeg], {type: 'image/jpeg'}), 'photo.jpg');
    const response = await fetch(`${API_URL}/welds/${weld.id}/photos`, {
      method: 'POST',
      headers: {Authorization: `Bearer ${this.accessToken}`},
      body: form,
    });
    await getData(response.json().then(error => ({error, response})));
  }
}
