export const PDF_BYTES = Buffer.from(
  '%PDF-1.4\n1 0 obj\n<< /Type /Catalog >>\nendobj\ntrailer\n<< /Root 1 0 R >>\n%%EOF\n',
);

/** The option "Safe" is correct in each question. */
export function buildQuestions(questionCount) {
  return Array.from({ length: questionCount }, (_, index) => ({
    text: `Situation ${index + 1}`,
    options: ['Unsafe', 'Safe'],
    answer: 1,
  }));
}

export function buildAnswers(correctCount, questionCount = 5) {
  return Array.from({ length: questionCount }, (_, index) => (index < correctCount ? 1 : 0));
}

export function buildCourseInput(plant, overrides = {}) {
  return {
    title: 'Hot work safety',
    materialText: 'Test for gas before you start.',
    questions: buildQuestions(5),
    passMark: 80,
    assigneeIds: [plant.worker.id],
    ...overrides,
  };
}

export function createCourse(plant, overrides = {}) {
  return plant.admin.post('/courses', buildCourseInput(plant, overrides));
}

/** Answers the first `correctCount` questions correctly. */
export function attemptCourse(learner, course, correctCount = course.questions.length) {
  return learner.post(`/courses/${course.id}/attempts`, {
    answers: buildAnswers(correctCount, course.questions.length),
  });
}
