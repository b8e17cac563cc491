import { MAX_QUESTION_COUNT, type Question } from '@plant-safety/domain/training/course-schema';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { FieldError, type FieldBinding } from '../../ui/forms/field-frame';
import { ListRow } from '../../ui/list-row';
import { QuestionSheet } from './question-sheet';

export function QuestionListField({ value, onChange, error }: FieldBinding<Question[]>): ReactElement {
  const t = useTranslate();
  // Equals value.length while a new question is edited.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function replaceQuestion(index: number, replacements: Question[]): void {
    onChange([...value.slice(0, index), ...replacements, ...value.slice(index + 1)]);
    setEditedIndex(null);
  }

  return (
    <>
      <ListCard>
        {value.map(({ text, options, answer }, index) => (
          <ListRow
            key={index}
            title={`${index + 1}. ${text}`}
            subtitle={
              answer === undefined ? null : t('training.result.correctOption', { option: options[answer] ?? null })
            }
            onPress={() => setEditedIndex(index)}
          />
        ))}
      </ListCard>
      {value.length < MAX_QUESTION_COUNT && (
        <Button
          compact
          variant="tinted"
          icon={Plus}
          label={t('training.editor.addQuestion')}
          onPress={() => setEditedIndex(value.length)}
        />
      )}
      <FieldError error={error} />
      {editedIndex !== null && (
        <QuestionSheet
          title={t('training.editor.questionTitle', { index: editedIndex + 1 })}
          question={value[editedIndex]}
          onSave={(question) => replaceQuestion(editedIndex, [question])}
          onRemove={() => replaceQuestion(editedIndex, [])}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
