import { getFileUrl } from '@plant-safety/domain/files/file-schema';
import { translateErrorCode } from '@plant-safety/locales/translator';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useAccount, useTranslate } from '../../session/use-account';
import { useStoredRecord } from '../../session/use-records';
import { usePlantState, useSession } from '../../session/use-session';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { UPLOAD_COMMAND_NAME, type OutboxCommand } from '../../store/plant-store';
import { findCommandDefinition } from '../../sync/command-registry';
import { listUnsentCommands } from '../../sync/pending-commands';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card-list';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { openRecord } from '../../ui/navigation';
import { Notice } from '../../ui/notice';
import { Photo } from '../../ui/photos/photo';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { ActionFooter } from '../../ui/screens/action-footer';
import { Screen, ScreenBannerContext } from '../../ui/screens/screen';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { EmptyState } from '../../ui/states/empty-state';
import { joinFacts, Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { formatCommandContent, formatCommandTarget } from './command-content';
import { SyncBanner } from './sync-banner';

function RejectionPanel({ command }: { command: OutboxCommand }): ReactElement {
  const t = useTranslate();
  const language = useAccount((account) => account.language);
  const { retryCommand, discardCommand } = useSession();
  const [isDiscarding, setIsDiscarding] = useState(false);
  return (
    <Column gap="sm" style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.lg }}>
      <Notice tone="danger" icon={CircleAlert} title={translateErrorCode(command.errorCode ?? '', language)} />
      <Row>
        <Button fill compact variant="secondary" label={t('common.discard')} onPress={() => setIsDiscarding(true)} />
        <Button fill compact variant="tinted" label={t('common.retry')} onPress={() => retryCommand(command)} />
      </Row>
      {isDiscarding && (
        <ConfirmSheet
          title={t('outbox.discardTitle')}
          text={t('outbox.discardText')}
          confirmLabel={t('common.discard')}
          isDestructive
          onConfirm={() => discardCommand(command)}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Column>
  );
}

function CommandRow({ command }: { command: OutboxCommand }): ReactElement {
  const t = useTranslate();
  const { formatDateTime } = useTimeFormatter();
  const record = useStoredRecord(command.recordType, command.recordId);
  const label = t(findCommandDefinition(command.name)?.labelKey ?? 'outbox.photo');
  const target = formatCommandTarget(command, record);
  const content = formatCommandContent(t, command);
  const leading =
    command.name === UPLOAD_COMMAND_NAME ? (
      <Photo url={getFileUrl(command.id)} style={{ width: 40, height: 40 }} />
    ) : (
      <IconTile icon={RECORD_ICONS[command.recordType]} />
    );
  return (
    <>
      <ListRow
        title={target || label}
        subtitle={joinFacts(target && label, formatDateTime(command.capturedAt))}
        leading={leading}
        onPress={record && (() => openRecord(command.recordType, record.id))}
      >
        {content !== '' && (
          <Text variant="secondary" color="text" selectable>
            {content}
          </Text>
        )}
      </ListRow>
      {command.status === 'rejected' && <RejectionPanel key={command.id} command={command} />}
    </>
  );
}

export function OutboxScreen(): ReactElement {
  const t = useTranslate();
  const { engine } = useSession();
  const commands = listUnsentCommands(usePlantState((state) => state.commands));
  const rejectedCommands = commands.filter(({ status }) => status === 'rejected');
  const pendingCommands = commands.filter(({ status }) => status === 'pending');
  const sendButton = { label: t('outbox.sendNow'), icon: RefreshCw, onPress: () => engine.synchronize() };
  return (
    <ScreenBannerContext value={<SyncBanner isOnOutboxScreen />}>
      <Screen
        title={t('outbox.title')}
        isScrollable={false}
        footer={pendingCommands.length > 0 && <ActionFooter buttons={[sendButton]} />}
      >
        <CardList
          items={[...rejectedCommands, ...pendingCommands]}
          getKey={(command) => command.id}
          getSectionTitle={({ status }) =>
            t(status === 'rejected' ? 'outbox.status.rejected' : 'outbox.status.pending')
          }
          renderRow={(command) => <CommandRow command={command} />}
          emptyState={
            <EmptyState icon={CloudCheck} tone="success" title={t('outbox.emptyTitle')} text={t('outbox.emptyText')} />
          }
          onRefresh={() => engine.synchronize()}
        />
      </Screen>
    </ScreenBannerContext>
  );
}
