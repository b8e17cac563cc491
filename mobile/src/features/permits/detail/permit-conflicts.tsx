import type { Hazard } from '@plant-safety/domain/hazards/hazard-schema';
import type { Permit } from '@plant-safety/domain/permits/permit-schema';
import { getEffectiveState } from '@plant-safety/domain/permits/permit-status';
import type { RecordType } from '@plant-safety/domain/records/resource-paths';
import type { Instant } from '@plant-safety/domain/time/instant';
import type { Translate } from '@plant-safety/locales/translator';
import Layers from 'lucide-react-native/icons/layers';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../../session/use-account';
import { ListCard } from '../../../ui/card';
import { openRecord } from '../../../ui/navigation';
import { Notice } from '../../../ui/notice';
import type { Tone } from '../../../ui/theme';
import { HazardLinkRow } from '../../hazards/hazard-rows';
import { PermitLinkRow } from '../permit-rows';
import { formatPermitName } from '../permit-text';
import { usePermitConflicts } from '../use-permits';
import type { PermitView } from './use-permit-view';

function formatOverlap(permits: Permit[], now: Instant, t: Translate): string {
  const [permit] = permits;
  if (!permit || permits.length > 1) return t('permits.notices.overlaps', { total: permits.length });
  const parameters = { permit: formatPermitName(permit, t) };
  const state = getEffectiveState(permit, now);
  if (state === 'expired') return t('permits.notices.expiredOverlap', parameters);
  return t(state === 'active' ? 'permits.notices.activeOverlap' : 'permits.notices.overlap', parameters);
}

function getHazardTone(hazards: Hazard[]): Tone {
  return hazards.some(({ grade }) => grade === 'major') ? 'danger' : 'warning';
}

/** Overlapping work and open hazards. A tap opens a single record, or lists several. */
export function PermitConflicts({ view: { permit, now } }: { view: PermitView }): ReactElement {
  const t = useTranslate();
  const { permits, hazards } = usePermitConflicts(permit, now);
  const [expandedType, setExpandedType] = useState<RecordType | null>(null);

  function showRecords(recordType: RecordType, [firstRecord, secondRecord]: { id: string }[]): void {
    if (firstRecord && !secondRecord) openRecord(recordType, firstRecord.id);
    else setExpandedType(expandedType === recordType ? null : recordType);
  }

  return (
    <>
      {permits.length > 0 && (
        <Notice
          tone="warning"
          icon={Layers}
          title={formatOverlap(permits, now, t)}
          onPress={() => showRecords('permit', permits)}
        />
      )}
      {expandedType === 'permit' && (
        <ListCard>
          {permits.map((other) => (
            <PermitLinkRow key={other.id} permit={other} />
          ))}
        </ListCard>
      )}
      {hazards.length > 0 && (
        <Notice
          tone={getHazardTone(hazards)}
          icon={TriangleAlert}
          title={t('permits.notices.hazards', { count: hazards.length })}
          onPress={() => showRecords('hazard', hazards)}
        />
      )}
      {expandedType === 'hazard' && (
        <ListCard>
          {hazards.map((hazard) => (
            <HazardLinkRow key={hazard.id} hazard={hazard} />
          ))}
        </ListCard>
      )}
    </>
  );
}

/** The same records as text, for a sheet that asks for a decision. */
export function ConflictSummary({ view: { permit, now } }: { view: PermitView }): ReactElement {
  const t = useTranslate();
  const { permits, hazards } = usePermitConflicts(permit, now);
  return (
    <>
      {permits.length > 0 && (
        <Notice
          tone="warning"
          icon={Layers}
          title={formatOverlap(permits, now, t)}
          text={permits.map(({ description }) => description).join('\n')}
        />
      )}
      {hazards.length > 0 && (
        <Notice
          tone={getHazardTone(hazards)}
          icon={TriangleAlert}
          title={t('permits.notices.hazards', { count: hazards.length })}
          text={hazards.map(({ title }) => title).join('\n')}
        />
      )}
    </>
  );
}
