import { getTranslator, translateErrorCode } from '../src/translator';

test.each([
  ['en', 1, 'Offline – 1 item waiting'],
  ['en', 2, 'Offline – 2 items waiting'],
  ['zh-CN', 1, '离线 – 1 项待发送'],
])('in %s, count %d gives %j', (language, count, expectedText) => {
  expect(getTranslator(language)('outbox.banner.waiting', { count })).toBe(expectedText);
});

test.each(["<b>O'Neil & Co</b>", '{{name}}', '$t(common.save)', '$&'])('the parameter %s stays text', (name) => {
  expect(getTranslator('en')('plants.joined.title', { name })).toBe(`${name} joined the plant`);
});

test('an unknown error code gets the generic message', () => {
  expect(translateErrorCode('code_of_a_newer_server', 'en')).toBe('Something went wrong. Try again.');
});
