import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { errorMessages, messages } from '../src/message-catalog';

/** The first argument of `NotFoundError` is a record type, not a code. */
const ERROR_CODE_PATTERN =
  /(?:new (?!NotFound)\w+Error\(\s*(?:\d+,\s*)?|createIssueOptions\(\s*|super\(\d+, )'([a-z_]+)',/g;

function listMessages(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, node]) =>
    Array.isArray(node)
      ? [{ key: prefix + key, english: node[0], chinese: node[1] }]
      : listMessages(node, `${prefix}${key}.`),
  );
}

function formatPlaceholders(text) {
  return [...new Set(text.match(/{{\w+}}/g))].sort().join();
}

function listThrownErrorCodes(workspace) {
  const sourceDirectory = path.join(__dirname, '../..', workspace, 'src');
  return readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /\.tsx?$/.test(filePath))
    .flatMap((filePath) => [...readFileSync(path.join(sourceDirectory, filePath), 'utf8').matchAll(ERROR_CODE_PATTERN)])
    .map((match) => match[1]);
}

const allMessages = listMessages({ ...messages, errors: errorMessages });

test('both languages have the same placeholders', () => {
  expect(
    allMessages.filter(({ english, chinese }) => formatPlaceholders(english) !== formatPlaceholders(chinese)),
  ).toEqual([]);
});

test('no message is empty in either language', () => {
  expect(allMessages.filter(({ english, chinese }) => !english || !chinese)).toEqual([]);
});

test('each singular form has a plural form', () => {
  const keys = allMessages.map(({ key }) => key);

  expect(keys.filter((key) => !keys.includes(key.replace(/_one$/, '_other')))).toEqual([]);
});

test.each(['domain', 'server', 'mobile'])('each error code that %s throws has a message', (workspace) => {
  const errorCodes = listThrownErrorCodes(workspace);

  expect(errorCodes).not.toEqual([]);
  expect(errorCodes.filter((code) => !(code in errorMessages))).toEqual([]);
});
