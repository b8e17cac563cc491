import { isHandoverAwaitingUser } from '../../src/handovers/handover-permissions';
import { buildUser } from '../users/user-factory';

test.each([
  ['a worker of the area', {}, {}, true],
  ['a worker of another area', { areaIds: ['other'] }, {}, false],
  ['its author', { id: 'author' }, {}, false],
  ['its recipient from another area', { id: 'recipient', areaIds: ['other'] }, { recipientId: 'recipient' }, true],
  ['a worker who is not its recipient', {}, { recipientId: 'recipient' }, false],
  ['a supervisor who is not its recipient', { roles: ['supervisor'] }, { recipientId: 'recipient' }, true],
  ['a worker after its acceptance', {}, { state: 'accepted' }, false],
])('whether a handover awaits %s', (_description, userFields, handoverFields, expected) => {
  const user = buildUser({ roles: ['worker'], areaIds: ['area'], ...userFields });
  const handover = {
    state: 'awaiting_acceptance',
    areaId: 'area',
    authorId: 'author',
    recipientId: null,
    ...handoverFields,
  };

  expect(isHandoverAwaitingUser(user, handover)).toBe(expected);
});
