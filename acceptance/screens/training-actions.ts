import { pressControl } from '../support/app-actions';

/** Chooses one option on each remaining page of the quiz and submits it. */
export async function completeQuiz(optionTexts) {
  for (const [index, optionText] of optionTexts.entries()) {
    await chooseAnswer(optionText);
    await pressControl(index === optionTexts.length - 1 ? 'Submit' : 'Next');
  }
}

export function chooseAnswer(optionText) {
  return pressControl(optionText, 'radio');
}
