import { formatInviteLink, parseInviteLink } from '../../src/plants/invite-link';

test('a link carries the server address and the code', () => {
  const invite = { serverUrl: 'https://safety.example.com:8443/api', inviteCode: 'ABCDE23456' };

  expect(parseInviteLink(formatInviteLink(invite))).toEqual(invite);
});

test.each([
  'P-201A',
  'plantsafety://join?code=ABCDE23456',
  'plantsafety://join?server=https://safety.example.com',
  'plantsafety://join?server=ftp://safety.example.com&code=ABCDE23456',
])('%s is not an invite', (text) => {
  expect(parseInviteLink(text)).toBeNull();
});
