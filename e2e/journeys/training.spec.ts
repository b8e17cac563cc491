import { CONFINED_SPACE_COURSE, HOT_WORK_COURSE } from '@plant-safety/dev-server/src/demo/demo-training-courses';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

/** Leaves the last question open, with its option selected. */
async function answerHotWorkQuiz(phone, t, answers) {
  for (const [index, answer] of answers.entries()) {
    if (index > 0) await phone.tapControl(t('training.quiz.next'));
    await phone.tapControl(HOT_WORK_COURSE.questions[index].options[answer]);
  }
}

test('a worker fails a quiz and passes the retake', async ({ openPhone, t }) => {
  const phone = await openPhone('worker', '/courses');
  await phone.captureScreen('training-list');
  await phone.tapControl(HOT_WORK_COURSE.title);
  await phone.captureScreen('training-course');
  await phone.tapControl(t('training.quiz.start'));
  await answerHotWorkQuiz(phone, t, [0, 1, 2, 1, 2]);
  await phone.captureScreen('training-quiz');
  await phone.tapControl(t('training.quiz.submit'));
  await expect(phone.getText(t('training.result.answersHidden'))).toBeVisible();
  await phone.captureScreen('training-failed');

  await phone.tapControl(t('training.quiz.retake'));
  await answerHotWorkQuiz(phone, t, [1, 1, 2, 1, 2]);
  await phone.tapControl(t('training.quiz.submit'));
  await expect(phone.getText(t('training.result.correctOption', { option: '30 minutes' }))).toBeVisible();
  await phone.captureScreen('training-passed');
  await phone.tapControl(t('training.result.saved'));
  await phone.captureScreen('training-record');
});

test('a PDF that is opened offline downloads after reconnecting', async ({ openPhone, t }) => {
  const phone = await openPhone('worker', '/courses');
  await phone.setDeviceSettings({ isAirplaneMode: true });
  await phone.tapControl(CONFINED_SPACE_COURSE.title);
  await phone.tapControl(t('training.material.notStored'));
  await expect(phone.getText(t('common.needsConnection.title'))).toBeVisible();

  await phone.setDeviceSettings({ isAirplaneMode: false });
  await expect(phone.page.getByLabel('PDF', { exact: true })).toBeAttached();
  // Chromium's PDF viewer has no event for its first rendered page.
  await phone.page.waitForTimeout(1000);
  await phone.captureScreen('training-material');
  await phone.tapControl(t('common.back'));
  await expect(phone.getText(t('training.material.stored'))).toBeVisible();
  await phone.captureScreen('training-course-pdf');
});

test('a safety officer follows progress and reminds the learners who have not passed', async ({ openPhone, t }) => {
  const phone = await openPhone('ehs', '/training-progress');
  await expect(phone.getText('80%')).toBeVisible();
  await phone.captureScreen('training-progress');
  await phone.tapControl(CONFINED_SPACE_COURSE.title);
  await phone.tapControl('Zhao Min');
  await expect(phone.getText(t('training.record.hoursThisYear'))).toBeVisible();
  await phone.captureScreen('training-progress-learner');
  await phone.tapControl(t('common.back'));
  await phone.captureScreen('training-progress-course');
  await phone.tapControl(t('training.progress.remind', { count: 1 }));

  await expect(phone.getText(t('training.progress.reminded'))).toBeVisible();
});

test('a safety officer writes a course and assigns it to everyone', async ({ openPhone, t }) => {
  const phone = await openPhone('ehs', '/courses');
  await phone.tapControl(t('training.editor.add'));
  await phone.enterText(t('training.editor.courseTitle'), 'Stop work authority');
  await phone.tapControl(t('training.editor.addQuestion'));
  await phone.enterText(t('training.editor.questionText'), 'Who may stop a job?');
  await phone.enterText(t('training.editor.option', { letter: 'A' }), 'Only a supervisor');
  await phone.enterText(t('training.editor.option', { letter: 'B' }), 'Anyone');
  await phone.tapControl(t('training.editor.markCorrect', { letter: 'B' }));
  await phone.captureScreen('training-editor-question');
  await phone.tapControl(t('common.done'));
  await phone.captureScreen('training-editor');
  await phone.tapControl(t('training.editor.chooseGroups'));
  await phone.tapControl(t('training.editor.everyone'));
  await phone.tapControl(t('common.done'));
  await phone.tapControl(t('common.save'));
  await phone.tapControl('Stop work authority');

  await expect(phone.getControl(t('training.progress.title'))).toContainText(t('training.assigneeCount', { count: 7 }));
});

test('a safety officer renews an expired certificate', async ({ openPhone, t }) => {
  const phone = await openPhone('ehs', '/certificates');
  await phone.captureScreen('certificate-list');
  await phone.tapControl(t('certificates.kinds.work_at_height'));
  await phone.captureScreen('certificate-detail');
  await phone.tapControl(t('certificates.renew'));
  await phone.openPicker(t('certificates.expiresOn'));
  await phone.enterText('Simulated picker', '2030-01-10');
  await phone.tapControl(t('common.done'));
  await phone.captureScreen('certificate-form');
  await phone.tapControl(t('common.save'));

  await expect(phone.getText(t('certificates.detail.renewedBy'))).toBeVisible();
});
