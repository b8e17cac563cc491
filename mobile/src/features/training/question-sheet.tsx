import {
  MAX_OPTION_COUNT,
  MIN_OPTION_COUNT,
  questionInputSchema,
  type Question,
  type QuestionInput,
} from '@plant-safety/domain/training/course-schema';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslate } from '../../session/use-account';
import { Button, IconButton } from '../../ui/button';
import { bindField, FieldError, FieldFrame, type FieldBinding } from '../../ui/forms/field-frame';
import { FormSheet } from '../../ui/forms/form-sheet';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm, type FormApi } from '../../ui/forms/use-schema-form';
import { TextBox } from '../../ui/text-box';
import { spacing, touchTarget } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { OptionMarker } from './quiz-option';
import { getOptionLetter } from './training-text';

// No option is preselected, so that a forgotten choice fails validation.
const NO_ANSWER = -1;
const EMPTY_QUESTION: QuestionInput = { text: '', options: ['', ''], answer: NO_ANSWER };

interface OptionInputProps extends FieldBinding<string> {
  optionIndex: number;
  isCorrect: boolean;
  onMarkCorrect(): void;
  onRemove?(): void;
}

function OptionInput({
  optionIndex,
  isCorrect,
  value,
  error,
  onChange,
  onMarkCorrect,
  onRemove,
}: OptionInputProps): ReactElement {
  const t = useTranslate();
  const letter = getOptionLetter(optionIndex);
  const marker = (
    <Touchable
      role="radio"
      aria-checked={isCorrect}
      aria-label={t('training.editor.markCorrect', { letter })}
      style={styles.marker}
      onPress={() => onMarkCorrect()}
    >
      <OptionMarker optionIndex={optionIndex} isSelected={isCorrect} />
    </Touchable>
  );
  const removeButton = onRemove && (
    <IconButton
      icon={X}
      color="textSecondary"
      label={t('training.editor.removeOption', { letter })}
      onPress={onRemove}
    />
  );
  return (
    <>
      <TextBox
        aria-label={t('training.editor.option', { letter })}
        value={value}
        isInvalid={Boolean(error)}
        leading={marker}
        trailing={removeButton}
        onChangeText={(text) => onChange(text)}
      />
      <FieldError error={error} />
    </>
  );
}

interface OptionListProps {
  form: FormApi<QuestionInput>;
  options: FieldBinding<string[]>;
  answer: FieldBinding<number>;
}

function OptionList({ form, options, answer }: OptionListProps): ReactElement {
  const t = useTranslate();

  function removeOption(optionIndex: number): void {
    if (optionIndex === answer.value) answer.onChange(NO_ANSWER);
    if (optionIndex < answer.value) answer.onChange(answer.value - 1);
    void form.removeFieldValue('options', optionIndex);
  }

  return (
    <FieldFrame
      label={t('training.editor.options')}
      hint={t('training.editor.optionsHint')}
      error={options.error ?? answer.error}
    >
      {options.value.map((_, optionIndex) => (
        <form.Field key={optionIndex} name={`options[${optionIndex}]`}>
          {(field) => (
            <OptionInput
              optionIndex={optionIndex}
              isCorrect={answer.value === optionIndex}
              onMarkCorrect={() => answer.onChange(optionIndex)}
              onRemove={options.value.length > MIN_OPTION_COUNT ? () => removeOption(optionIndex) : undefined}
              {...bindField(field)}
            />
          )}
        </form.Field>
      ))}
      {options.value.length < MAX_OPTION_COUNT && (
        <Button
          variant="link"
          icon={Plus}
          label={t('training.editor.addOption')}
          onPress={() => options.onChange([...options.value, ''])}
        />
      )}
    </FieldFrame>
  );
}

interface QuestionSheetProps {
  title: string;
  /** Undefined for a new question. */
  question: Question | undefined;
  onSave(question: QuestionInput): void;
  onRemove(): void;
  onClose(): void;
}

export function QuestionSheet({ title, question, onSave, onRemove, onClose }: QuestionSheetProps): ReactElement {
  const t = useTranslate();
  const defaultValues: QuestionInput = { ...EMPTY_QUESTION, ...question };
  const { form, controller } = useSchemaForm({
    defaultValues,
    schema: questionInputSchema,
    onSubmit: async (input) => onSave(input),
  });
  return (
    <FormSheet title={title} controller={controller} submitLabel={t('common.done')} onClose={onClose}>
      <form.Field name="text">
        {(field) => <TextField label={t('training.editor.questionText')} multiline {...bindField(field)} />}
      </form.Field>
      <form.Field name="options">
        {(optionsField) => (
          <form.Field name="answer">
            {(answerField) => (
              <OptionList form={form} options={bindField(optionsField)} answer={bindField(answerField)} />
            )}
          </form.Field>
        )}
      </form.Field>
      {question && (
        <Button
          compact
          variant="dangerTinted"
          icon={Trash}
          label={t('training.editor.removeQuestion')}
          onPress={onRemove}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: touchTarget.minimum,
    height: touchTarget.minimum,
    marginLeft: -spacing.md,
    marginRight: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
