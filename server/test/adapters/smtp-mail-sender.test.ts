import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailSender } from '../../src/adapters/smtp-mail-sender';

const message = { to: 'li.wei@example.com', subject: 'Reset code', text: '您的验证码' };
let receivedMail;

const smtpServer = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, callback) =>
    password === 'secret' ? callback(null, { user: username }) : callback(new Error('incorrect password')),
  async onData(stream, { envelope }, callback) {
    receivedMail = { ...envelope, content: await text(stream) };
    callback();
  },
});

beforeAll(() => once(smtpServer.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => new Promise((resolve) => smtpServer.close(resolve)));

function createSender(password = 'secret') {
  const { port } = smtpServer.server.address();
  return createSmtpMailSender(`smtp://plant:${password}@127.0.0.1:${port}`, 'Plant Safety <safety@example.com>');
}

test('the envelope has the configured sender and the recipient', async () => {
  await createSender().sendMail(message);

  expect(receivedMail).toMatchObject({
    mailFrom: { address: 'safety@example.com' },
    rcptTo: [{ address: message.to }],
  });
});

test('Chinese text arrives intact', async () => {
  await createSender().sendMail(message);

  const [, body] = receivedMail.content.split('\r\n\r\n');
  expect(Buffer.from(body, 'base64').toString()).toBe(message.text);
});

test('a line break in the subject adds no header', async () => {
  await createSender().sendMail({ ...message, subject: 'Plant\r\nBcc: other@example.com' });

  expect(receivedMail.content).not.toMatch(/^Bcc:/m);
});

test('incorrect credentials reject the promise', async () => {
  await expect(createSender('incorrect').sendMail(message)).rejects.toThrow('incorrect password');
});
