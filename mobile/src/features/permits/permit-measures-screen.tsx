import { listGroupPermits } from '@plant-safety/domain/permits/permit-group';
import { canPreparePermit } from '@plant-safety/domain/permits/permit-permissions';
import type { Permit } from '@plant-safety/domain/permits/permit-schema';
import { isMeasureComplete } from '@plant-safety/domain/permits/permit-status';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useNow } from '../../session/use-now';
import { useCurrentUser } from '../../session/use-records';
import { useSession } from '../../session/use-session';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { ListSection } from '../../ui/list-section';
import { goBack } from '../../ui/navigation';
import { RecordLoader } from '../../ui/records/record-loader';
import { ActionFooter } from '../../ui/screens/action-footer';
import { Screen } from '../../ui/screens/screen';
import { joinFacts } from '../../ui/text';
import { useUserNameFormatter } from '../users/use-user-name-formatter';
import { MeasureRow } from './measure-row';
import { OfflineNotice } from './offline-notice';
import { usePermitGroup } from './use-permits';

function MeasureSection({ permit }: { permit: Permit }): ReactElement {
  const t = useTranslate();
  const { runOnlineCommand } = useSession();
  const formatNames = useUserNameFormatter();
  const { now, formatShortDateTime } = useTimeFormatter();
  const isEditable = canPreparePermit(useCurrentUser(), permit, now);
  const { id, type, measures } = permit;
  const progress = { done: measures.filter(isMeasureComplete).length, total: measures.length };
  return (
    <ListSection title={t(`permits.types.${type}`)} detail={t('permits.conditions.progress', progress)}>
      {measures.map((measure) => (
        <MeasureRow
          key={measure.id}
          text={measure.key ? t(`permits.checklist.${measure.key}`) : measure.text}
          isComplete={isMeasureComplete(measure)}
          notApplicableReason={measure.notApplicableReason}
          detail={joinFacts(
            formatNames(measure.checkedById),
            measure.checkedAt && formatShortDateTime(measure.checkedAt),
          )}
          isEditable={isEditable}
          onChange={(body) => runOnlineCommand({ method: 'PUT', path: `/permits/${id}/measures/${measure.id}`, body })}
        />
      ))}
    </ListSection>
  );
}

function PermitMeasures({ permit }: { permit: Permit }): ReactElement {
  const t = useTranslate();
  const isEditable = canPreparePermit(useCurrentUser(), permit, useNow());
  const permits = listGroupPermits(usePermitGroup(permit));
  return (
    <Screen
      title={t('permits.measures.title')}
      footer={isEditable && <ActionFooter buttons={[{ label: t('common.done'), onPress: goBack }]} />}
    >
      {isEditable && <OfflineNotice />}
      {permits.map((groupPermit) => (
        <MeasureSection key={groupPermit.id} permit={groupPermit} />
      ))}
    </Screen>
  );
}

export function PermitMeasuresScreen({ permitId }: { permitId: string }): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader recordType="permit" recordId={permitId} title={t('permits.measures.title')}>
      {(permit) => <PermitMeasures permit={permit} />}
    </RecordLoader>
  );
}
