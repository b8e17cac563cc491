import { remapAnswers } from '../../src/training/quiz-rules';
import { buildQuestion } from './training-factory';

const first = buildQuestion({ text: 'First' });
const second = buildQuestion({ text: 'Second' });

test('answers follow their questions when a question is inserted', () => {
  expect(remapAnswers([first, second], [0, 1], [buildQuestion(), first, second])).toEqual([null, 0, 1]);
});

test('the answer to a removed question is dropped', () => {
  expect(remapAnswers([first, second], [0, 1], [second])).toEqual([1]);
});

test('a question with reordered options loses its answer', () => {
  const editedQuestion = { ...first, options: [...first.options].reverse() };

  expect(remapAnswers([first, second], [0, 1], [editedQuestion, second])).toEqual([null, 1]);
});

test('identical questions keep separate answers', () => {
  expect(remapAnswers([first, first], [1, null], [first, first])).toEqual([1, null]);
});
