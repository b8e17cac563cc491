import {
  CERTIFICATE_KINDS,
  certificateFormSchema,
  type Certificate,
  type CertificateKind,
} from '@plant-safety/domain/certificates/certificate-schema';
import type { LocalDate } from '@plant-safety/domain/time/plant-time';
import { useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useSaveRecord } from '../../session/use-save-record';
import { DateField } from '../../ui/forms/date-time-fields';
import { bindField, FieldFrame } from '../../ui/forms/field-frame';
import { FormScreen } from '../../ui/forms/form-screen';
import { SelectField } from '../../ui/forms/select-field';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-schema-form';
import { goBack } from '../../ui/navigation';
import { PhotoField } from '../../ui/photos/photo-field';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { showSuccessToast } from '../../ui/toast';
import { UserField } from '../users/user-fields';

interface CertificateValues {
  holderId: string | null;
  kind: CertificateKind | null;
  kindName: string;
  number: string;
  expiresOn: LocalDate | null;
  photoUrls: string[];
  version: number | undefined;
}

interface CertificateFormProps {
  title: string;
  draftKey: string;
  /** With an `id`, the form updates that certificate. Without one, it creates a certificate. */
  initialFields: Partial<Certificate>;
}

function toCertificateValues(fields: Partial<Certificate>): CertificateValues {
  return {
    holderId: fields.holderId ?? null,
    kind: fields.kind ?? null,
    kindName: fields.kindName ?? '',
    number: fields.number ?? '',
    expiresOn: fields.expiresOn ?? null,
    photoUrls: fields.photoUrl ? [fields.photoUrl] : [],
    version: fields.version,
  };
}

export function CertificateForm({ title, draftKey, initialFields }: CertificateFormProps): ReactElement {
  const t = useTranslate();
  const { id } = initialFields;
  const saveCertificate = useSaveRecord('certificate', id ? { id } : undefined);
  const { form, controller } = useSchemaForm({
    defaultValues: toCertificateValues(initialFields),
    schema: certificateFormSchema,
    toInput: (values) => ({ ...values, photoUrl: values.photoUrls[0] ?? null }),
    draftKey,
    async onSubmit(input) {
      await saveCertificate(input);
      goBack();
      showSuccessToast(t('common.saved'));
    },
  });
  const needsKindName = useStore(form.store, ({ values }) => values.kind === 'other');
  const kindOptions = CERTIFICATE_KINDS.map((value) => ({ value, label: t(`certificates.kinds.${value}`) }));
  return (
    <FormScreen title={title} controller={controller}>
      <form.Field name="holderId">
        {(field) => <UserField label={t('certificates.holder')} {...bindField(field)} />}
      </form.Field>
      <form.Field name="kind">
        {(field) => (
          <SelectField
            label={t('certificates.kind')}
            icon={RECORD_ICONS.certificate}
            options={kindOptions}
            {...bindField(field)}
          />
        )}
      </form.Field>
      {needsKindName && (
        <form.Field name="kindName">
          {(field) => <TextField label={t('certificates.kindName')} {...bindField(field)} />}
        </form.Field>
      )}
      <form.Field name="number">
        {(field) => (
          <TextField
            label={t('certificates.number')}
            autoCapitalize="characters"
            autoCorrect={false}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <form.Field name="expiresOn">
        {(field) => (
          <DateField label={t('certificates.expiresOn')} hint={t('certificates.expiresOnHint')} {...bindField(field)} />
        )}
      </form.Field>
      <FieldFrame label={t('certificates.photo')} hint={t('common.optional')}>
        <form.Field name="photoUrls">{(field) => <PhotoField maxCount={1} {...bindField(field)} />}</form.Field>
      </FieldFrame>
    </FormScreen>
  );
}
