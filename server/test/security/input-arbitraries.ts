import fc from 'fast-check';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const UNUSUAL_TEXTS = [
  '',
  ' ',
  '\0',
  '\ud800',
  '"\\{},',
  "'; --",
  '%_',
  '=1+1',
  'a\r\nb',
  '{{name}} $t(x)',
  '__proto__',
  'constructor',
  'İ\u202e\uffff\u001f',
  '苯储罐 H₂S 🔥',
  'NULL',
];
const UNUSUAL_NUMBERS = [0, -1, 0.5, 1e-7, 5e-324, 2 ** 31, -(2 ** 31) - 1, 2 ** 53, 1e308, -1e308];
const TEXTS_BY_FORMAT = {
  'date-time': [
    '2027-01-12T01:59:59.9999Z',
    '2027-01-12T02:00:00Z',
    '2027-01-12T12:00:00+08:00',
    '2027-01-20T00:00:00Z',
    '1900-01-01T00:00:00+23:59',
    '1900-06-01T00:00:00Z',
    '2999-12-31T23:59:59-23:59',
    '0000-01-01T00:00:00Z',
    '2027-02-30T00:00:00Z',
  ],
  date: ['2027-01-12', '2028-02-29', '1900-01-01', '2999-12-31', '0000-01-01', '2027-02-30'],
  email: ['user@example.com', "O'Neil@Example.com"],
  uri: ['https://safety.example.com', 'https://example.com/\0'],
};
const TEXTS_BY_FIELD = [
  [/Urls?$/, [`/files/${UNKNOWN_ID}`, '/files/../secret']],
  [/Times?$/, ['00:00', '10:00', '23:59', '24:00']],
  [
    /^timeZone$/,
    [
      'UTC',
      'Pacific/Kiritimati',
      'america/st_johns',
      'Etc/GMT+12',
      'Asia/Calcutta',
      'US/Pacific-New',
      'SystemV/AST4',
      '+08:00',
    ],
  ],
  [/^cursor$/, ['0', '999999999999999', Buffer.from(`1900-01-01T00:00:00Z ${UNKNOWN_ID}`).toString('base64url')]],
  [
    /^(state|status|level|kind|type|passed)$/,
    ['closed,rejected', 'done', 'accepted', 'running', 'high', 'other', 'hot_work', 'true', ','],
  ],
];

const mistypedValue = fc.oneof(
  fc.constantFrom(undefined, null, true, [], {}, [null], ...UNUSUAL_TEXTS, ...UNUSUAL_NUMBERS),
  fc.jsonValue({ maxDepth: 2 }),
);

/** `idsByType` has record types as keys. A field that names no record type, such as assigneeId, names a user. */
function generateId(fieldName, idsByType) {
  if (fieldName === 'id') return fc.oneof(fc.uuid(), fc.constant(UNKNOWN_ID));
  const snakeCaseName = fieldName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  const recordType = Object.keys(idsByType).find((type) => snakeCaseName.includes(`${type}_id`)) ?? 'user';
  return fc.constantFrom(...idsByType[recordType], UNKNOWN_ID);
}

function generateString({ format, maxLength = 300 }, fieldName, idsByType) {
  if (format === 'uuid') return generateId(fieldName, idsByType);
  const texts = TEXTS_BY_FORMAT[format] ?? TEXTS_BY_FIELD.find(([pattern]) => pattern.test(fieldName))?.[1];
  if (texts) return fc.constantFrom(...texts);
  return fc.oneof(
    fc.constantFrom(...UNUSUAL_TEXTS, 'W'.repeat(maxLength), '\ufdfa'.repeat(maxLength), 'W'.repeat(maxLength + 1)),
    fc.string({ unit: 'binary', minLength: 1 }),
  );
}

function generateNumber({ type, minimum = -1e308, maximum = 1e308 }) {
  const valueInRange = fc.double({ min: minimum, max: maximum, noNaN: true });
  return fc.oneof(fc.constantFrom(minimum, maximum), type === 'integer' ? valueInRange.map(Math.round) : valueInRange);
}

function generateFields({ properties = {} }, idsByType) {
  return Object.entries(properties).map(([name, schema]) => [name, generateValue(schema, name, idsByType)]);
}

function generateTypedValue(schema, fieldName, idsByType) {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map((option) => generateTypedValue(option, fieldName, idsByType)));
  switch (schema.type) {
    case 'string':
      return generateString(schema, fieldName, idsByType);
    case 'integer':
    case 'number':
      return generateNumber(schema);
    case 'boolean':
      return fc.boolean();
    case 'array':
      return fc.array(generateValue(schema.items, fieldName, idsByType), { maxLength: 3 });
    case 'object':
      return fc.record(Object.fromEntries(generateFields(schema, idsByType)), { requiredKeys: schema.required ?? [] });
    default:
      return mistypedValue;
  }
}

/** Most values have the schema's type, so that they pass validation and reach the rules and the database. */
function generateValue(schema, fieldName, idsByType) {
  return fc.oneof({ weight: 6, arbitrary: generateTypedValue(schema, fieldName, idsByType) }, mistypedValue);
}

/** New values for one to three fields of an OpenAPI object schema. */
export function generateMutation(schema, idsByType) {
  const entries = generateFields(schema, idsByType).map(([name, value]) => fc.tuple(fc.constant(name), value));
  return fc.array(fc.oneof(...entries), { minLength: 1, maxLength: 3 }).map(Object.fromEntries);
}

/** `content` with some bytes replaced, and sometimes truncated. */
export function generateCorruptContent(content) {
  const index = fc.nat(content.length - 1);
  const replacements = fc.array(fc.tuple(index, fc.nat(255)), { maxLength: 4 });
  return fc.tuple(replacements, fc.option(index, { nil: undefined, freq: 2 })).map(([entries, length]) => {
    const corruptContent = Buffer.from(content);
    for (const [byteIndex, value] of entries) corruptContent[byteIndex] = value;
    return corruptContent.subarray(0, length);
  });
}
