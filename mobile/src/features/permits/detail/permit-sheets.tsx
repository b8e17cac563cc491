import { permitNoteSchema } from '@plant-safety/domain/permits/permit-inputs';
import { findCloseBlocker } from '@plant-safety/domain/permits/permit-transitions';
import { translateErrorCode } from '@plant-safety/locales/translator';
import type { PropsWithChildren, ReactElement } from 'react';
import { useAccount, useTranslate } from '../../../session/use-account';
import { useSession } from '../../../session/use-session';
import { useTimeFormatter } from '../../../session/use-time-formatter';
import { Button } from '../../../ui/button';
import { bindField } from '../../../ui/forms/field-frame';
import { FormSheet, type FormSheetProps } from '../../../ui/forms/form-sheet';
import { ReasonSheet } from '../../../ui/forms/reason-sheet';
import { TextField } from '../../../ui/forms/text-field';
import { useSchemaForm } from '../../../ui/forms/use-schema-form';
import { playHaptic } from '../../../ui/haptics';
import { Sheet } from '../../../ui/sheets/sheet';
import { joinFacts, Text } from '../../../ui/text';
import { GasTestSheet } from '../gas-tests/gas-test-sheet';
import { OfflineNotice } from '../offline-notice';
import { permitCommands } from '../permit-commands';
import { formatWindow } from '../permit-text';
import { usePermitCommand } from '../use-permits';
import { ConflictSummary } from './permit-conflicts';
import { ConditionList, useBlockerDescriber } from './start-conditions';
import { StartSheet } from './start-sheet';
import type { PermitView } from './use-permit-view';

export type PermitSheetName = 'approve' | 'reject' | 'cancel' | 'start' | 'gasTest' | 'suspend' | 'release' | 'close';

interface PermitSheetProps {
  view: PermitView;
  onClose(): void;
}

interface CommandSheetProps extends PermitSheetProps, Pick<FormSheetProps, 'title' | 'isDestructive'> {
  action: string;
  /** Defaults to `title`. */
  submitLabel?: string;
  text: string;
}

/** Confirms an online command that takes an optional note. */
function CommandSheet({
  view,
  action,
  text,
  submitLabel,
  children,
  ...sheetProps
}: PropsWithChildren<CommandSheetProps>): ReactElement {
  const t = useTranslate();
  const sendCommand = usePermitCommand(view.permit);
  const { form, controller } = useSchemaForm({
    defaultValues: { note: '' },
    schema: permitNoteSchema,
    async onSubmit(input) {
      await sendCommand(action, input);
      playHaptic('success');
      sheetProps.onClose();
    },
  });
  return (
    <FormSheet controller={controller} submitLabel={submitLabel ?? sheetProps.title} {...sheetProps}>
      <Text color="textSecondary">{text}</Text>
      <OfflineNotice />
      {children}
      <form.Field name="note">
        {(field) => <TextField label={t('common.note')} hint={t('common.optional')} {...bindField(field)} />}
      </form.Field>
    </FormSheet>
  );
}

function ApprovalSheet(props: PermitSheetProps): ReactElement {
  const t = useTranslate();
  const { permit, blockers } = props.view;
  const describeBlockers = useBlockerDescriber(props.view);
  const warnings = blockers.filter(({ code }) => code === 'gas_test_failed' || code === 'certificate_expired');
  const scopeText = joinFacts(t(`permits.types.${permit.type}`), permit.location);
  const windowText = formatWindow(permit, useTimeFormatter(), t);
  return (
    <CommandSheet
      {...props}
      action="approve"
      title={t('permits.actions.approveTitle', { number: permit.number })}
      submitLabel={t('permits.actions.approve')}
      text={`${scopeText}\n${windowText}`}
    >
      <ConditionList conditions={describeBlockers(warnings)} />
      <ConflictSummary view={props.view} />
    </CommandSheet>
  );
}

function CloseSheet({ view, onClose }: PermitSheetProps): ReactElement {
  const t = useTranslate();
  const language = useAccount((account) => account.language);
  const title = t(view.state === 'expired' ? 'permits.actions.closeOut' : 'permits.actions.close');
  const blockerCode = findCloseBlocker(view, view.now);
  if (!blockerCode) {
    return (
      <CommandSheet view={view} action="close" title={title} text={t('permits.actions.closeText')} onClose={onClose} />
    );
  }
  return (
    <Sheet
      title={title}
      footer={<Button variant="secondary" label={t('common.back')} onPress={onClose} />}
      onClose={onClose}
    >
      <ConditionList conditions={[{ title: translateErrorCode(blockerCode, language) }]} />
    </Sheet>
  );
}

interface NamedSheetProps extends PermitSheetProps {
  name: PermitSheetName;
  /** Replaces this sheet. */
  onOpenSheet(name: PermitSheetName): void;
}

export function PermitSheet({ name, onOpenSheet, ...props }: NamedSheetProps): ReactElement {
  const t = useTranslate();
  const { view, onClose } = props;
  const { queueCommand } = useSession();
  const sendCommand = usePermitCommand(view.permit);
  switch (name) {
    case 'approve':
      return <ApprovalSheet {...props} />;
    case 'start':
      return <StartSheet {...props} onRecordGasTest={() => onOpenSheet('gasTest')} />;
    case 'gasTest':
      return <GasTestSheet group={view} onClose={onClose} />;
    case 'close':
      return <CloseSheet {...props} />;
    case 'release':
      return (
        <CommandSheet
          {...props}
          action="release"
          title={t('permits.actions.release')}
          text={t('permits.actions.releaseText')}
        />
      );
    case 'cancel':
      return (
        <CommandSheet
          {...props}
          action="cancel"
          isDestructive
          title={t('permits.actions.cancel')}
          text={t('permits.actions.cancelText')}
        />
      );
    case 'reject':
      return (
        <ReasonSheet
          title={t('permits.actions.reject')}
          submitLabel={t('permits.actions.reject')}
          isDestructive
          suggestions={[t('permits.actions.rejectMeasures'), t('permits.actions.rejectConflict')]}
          onSubmit={(input) => sendCommand('reject', input)}
          onClose={onClose}
        />
      );
    case 'suspend':
      return (
        <ReasonSheet
          title={t('permits.actions.suspend')}
          text={t('permits.actions.suspendText')}
          submitLabel={t('permits.actions.suspend')}
          isDestructive
          suggestions={[
            t('permits.actions.suspendGas'),
            t('permits.actions.suspendAttendant'),
            t('permits.actions.suspendConditions'),
            t('permits.actions.suspendBreak'),
          ]}
          onSubmit={(input) => queueCommand(permitCommands.suspend, view.permit.id, input)}
          onClose={onClose}
        />
      );
  }
}
