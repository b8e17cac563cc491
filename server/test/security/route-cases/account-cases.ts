import { registerPushToken } from '../../features/push/push-fixtures';
import { addWorker, generateName, getInviteCode } from '../security-fixtures';
import {
  ACCOUNTS,
  ADMINS,
  allowInOwnPlant,
  ALL_ACTORS,
  listReadCases,
  targetRecord,
  type RouteCase,
} from './route-case';

const PUSH_TOKEN = { provider: 'fcm', token: 'device-token' };

const generateEmail = () => `${generateName('user')}@example.com`;

function targetNewWorker(body = undefined) {
  return async (plant, server) => ({ params: { id: (await addWorker(plant, server)).id }, body });
}

export const ACCOUNT_CASES: RouteCase[] = [
  {
    route: 'POST /auth/register',
    allowed: ALL_ACTORS,
    prepareRequest: (_plant, { password }) => ({ body: { name: 'Li Wei', email: generateEmail(), password } }),
  },
  {
    route: 'POST /auth/login',
    allowed: ALL_ACTORS,
    prepareRequest: (plant, { password }) => ({ body: { email: plant.worker.email, password } }),
  },
  {
    route: 'POST /auth/request-password-reset',
    allowed: ALL_ACTORS,
    prepareRequest: () => ({ body: { email: generateEmail() } }),
  },
  {
    route: 'POST /auth/reset-password',
    allowed: ALL_ACTORS,
    async prepareRequest(plant, server) {
      const { id, email } = await addWorker(plant, server);
      const { code } = await plant.admin.post(`/users/${id}/reset-code`);
      return { body: { email, code, password: 'another password' } };
    },
  },
  { route: 'POST /auth/logout', allowed: ACCOUNTS, prepareClient: (user, server) => server.logInUser(user) },
  { route: 'GET /me', allowed: ACCOUNTS },
  { route: 'PATCH /me', allowed: ACCOUNTS, prepareRequest: () => ({ body: { language: 'en' } }) },
  { route: 'PUT /me/push-token', allowed: ACCOUNTS, prepareRequest: () => ({ body: PUSH_TOKEN }) },
  {
    route: 'POST /me/test-push',
    allowed: ACCOUNTS,
    prepareRequest: () => ({ body: PUSH_TOKEN }),
    prepareClient: (user) => registerPushToken(user, PUSH_TOKEN).then(() => user),
  },

  ...listReadCases('/users', (plant) => plant.worker),
  { route: 'PATCH /users/:id', allowed: ADMINS, prepareRequest: targetNewWorker({ roles: ['technician'] }) },
  { route: 'POST /users/:id/deactivate', allowed: ADMINS, prepareRequest: targetNewWorker() },
  { route: 'POST /users/:id/reset-code', allowed: ADMINS, prepareRequest: targetNewWorker() },

  ...listReadCases('/plants', (plant) => plant),
  {
    route: 'POST /plants',
    allowed: ['nonMember'],
    deniedStatus: 409,
    foreignStatus: 409,
    prepareRequest: async (_plant, server) => ({
      body: { name: 'New Plant', timeZone: 'Asia/Shanghai' },
      participants: { nonMember: await server.registerUser() },
    }),
  },
  {
    route: 'POST /plants/join',
    allowed: ['nonMember'],
    deniedStatus: 409,
    foreignStatus: 409,
    prepareRequest: async (plant, server) => ({
      body: { inviteCode: await getInviteCode(plant) },
      participants: { nonMember: await server.registerUser() },
    }),
  },
  { route: 'POST /plants/renew-invite', allowed: allowInOwnPlant(ADMINS) },
  {
    route: 'POST /plants/send-invite',
    allowed: allowInOwnPlant(ADMINS),
    prepareRequest: () => ({ body: { email: generateEmail() } }),
  },
  {
    route: 'PATCH /plants/:id',
    allowed: ADMINS,
    prepareRequest: targetRecord((plant) => plant, { name: 'East Plant' }),
  },
];
