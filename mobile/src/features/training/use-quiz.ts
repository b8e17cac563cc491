import { getRecordPath } from '@plant-safety/domain/records/resource-paths';
import type { Course, Question } from '@plant-safety/domain/training/course-schema';
import { isSameQuiz, remapAnswers, type PartialAnswers } from '@plant-safety/domain/training/quiz-rules';
import type { TrainingRecord } from '@plant-safety/domain/training/training-record-schema';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useSession } from '../../session/use-session';

interface QuizDraft {
  /** The questions that `answers` refer to. */
  questions: Question[];
  answers: PartialAnswers;
  questionIndex: number;
}

interface Quiz extends QuizDraft {
  /** True from an edit of the questions until the learner's next action. */
  isEdited: boolean;
  selectOption(optionIndex: number): void;
  showQuestion(questionIndex: number): void;
  submitAnswers(): Promise<TrainingRecord>;
}

function getDraftKey(courseId: string): string {
  return `quiz:${courseId}`;
}

/** Resumes at the first question that has no answer, else at the last question. */
function migrateDraft(draft: QuizDraft | undefined, questions: Question[]): QuizDraft {
  const answers = remapAnswers(draft?.questions ?? [], draft?.answers ?? [], questions);
  return { questions, answers, questionIndex: answers.includes(null) ? answers.indexOf(null) : answers.length - 1 };
}

/** The state of an unsubmitted attempt. It survives an app restart and an edit of the course. */
export function useQuiz({ id, questions, quizVersion }: Course): Quiz {
  const { drafts, runOnlineCommand } = useSession();
  const [savedDraft, setSavedDraft] = useState(() => drafts.findDraft<QuizDraft>(getDraftKey(id)));
  const isEdited = savedDraft !== undefined && !isSameQuiz(savedDraft.questions, questions);
  const draft = savedDraft && !isEdited ? savedDraft : migrateDraft(savedDraft, questions);

  function saveDraft(changes: Partial<QuizDraft>): void {
    const changedDraft = { ...draft, ...changes };
    setSavedDraft(changedDraft);
    void drafts.saveDraft(getDraftKey(id), changedDraft);
  }

  return {
    ...draft,
    isEdited,
    selectOption(optionIndex) {
      saveDraft({
        answers: draft.answers.map((answer, index) => (index === draft.questionIndex ? optionIndex : answer)),
      });
    },
    showQuestion: (questionIndex) => saveDraft({ questionIndex }),
    async submitAnswers() {
      const record = await runOnlineCommand<TrainingRecord>({
        path: `${getRecordPath('course', id)}/attempts`,
        body: { answers: draft.answers, quizVersion },
      });
      await drafts.deleteDraft(getDraftKey(id));
      return record;
    },
  };
}

/** Drafts are not observable, so this reads the draft whenever the screen gains focus. */
export function useHasQuizDraft(courseId: string): boolean {
  const { drafts } = useSession();
  const hasStoredDraft = useCallback(() => drafts.findDraft(getDraftKey(courseId)) !== undefined, [drafts, courseId]);
  const [hasDraft, setHasDraft] = useState(hasStoredDraft);
  useFocusEffect(useCallback(() => setHasDraft(hasStoredDraft()), [hasStoredDraft]));
  return hasDraft;
}
