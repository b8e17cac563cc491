import type { HazardGrade } from '@plant-safety/domain/hazards/hazard-schema';
import { MAJOR_HAZARD_CLAUSES, type MajorHazardClause } from '@plant-safety/domain/hazards/major-hazard-clauses';
import { getTranslator, type Translate } from '@plant-safety/locales/translator';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useMemo, useState, type ReactElement } from 'react';
import { useAccount, useTranslate } from '../../session/use-account';
import { ChoiceField } from '../../ui/forms/choice-field';
import type { FieldBinding } from '../../ui/forms/field-frame';
import { SelectField } from '../../ui/forms/select-field';
import { PickerSheet, type PickerOption } from '../../ui/sheets/picker-sheet';
import { Text } from '../../ui/text';

export function formatClause(clause: MajorHazardClause, t: Translate): string {
  return `${clause} ${t(`hazards.major.topics.${clause}`)}`;
}

/** Each option also has its topic in the other language, so that a search matches both. */
function useClauseOptions(): PickerOption<MajorHazardClause>[] {
  const language = useAccount((account) => account.language);
  return useMemo(() => {
    const translateToOtherLanguage = getTranslator(language === 'en' ? 'zh-CN' : 'en');
    return MAJOR_HAZARD_CLAUSES.map((clause) => ({
      value: clause,
      label: formatClause(clause, getTranslator(language)),
      description: translateToOtherLanguage(`hazards.major.topics.${clause}`),
    }));
  }, [language]);
}

export function ClauseField(binding: FieldBinding<MajorHazardClause | null>): ReactElement {
  const t = useTranslate();
  return (
    <SelectField
      label={t('hazards.major.clause')}
      icon={BookOpen}
      isOptional
      options={useClauseOptions()}
      {...binding}
    />
  );
}

interface GradeFieldProps extends FieldBinding<HazardGrade> {
  /** Receives the topic that the user chose under "What counts as major?". */
  onClauseChange(clause: MajorHazardClause): void;
}

export function GradeField({ onClauseChange, ...binding }: GradeFieldProps): ReactElement {
  const t = useTranslate();
  const clauseOptions = useClauseOptions();
  const [isTopicSheetOpen, setIsTopicSheetOpen] = useState(false);

  function selectClause(clause: MajorHazardClause): void {
    binding.onChange('major');
    onClauseChange(clause);
    setIsTopicSheetOpen(false);
  }

  return (
    <>
      <ChoiceField
        label={t('hazards.form.grade')}
        link={{ label: t('hazards.major.help'), onPress: () => setIsTopicSheetOpen(true) }}
        options={[
          { value: 'general', label: t('hazards.grades.general') },
          { value: 'major', label: t('hazards.grades.major'), tone: 'danger' },
        ]}
        {...binding}
      />
      {isTopicSheetOpen && (
        <PickerSheet
          title={t('hazards.major.help')}
          options={clauseOptions}
          selectedValues={[]}
          footer={<Text variant="secondary">{t('hazards.major.helpText')}</Text>}
          onSelect={selectClause}
          onClose={() => setIsTopicSheetOpen(false)}
        />
      )}
    </>
  );
}
