export function buildQuestion(overrides = {}) {
  return { text: 'How old may a gas test be?', options: ['30 minutes', '2 hours'], ...overrides };
}

export function buildPass(overrides = {}) {
  return {
    courseId: 'hot-work',
    passed: true,
    classHours: 2,
    validUntil: null,
    at: '2027-01-05T02:00:00.000Z',
    ...overrides,
  };
}
