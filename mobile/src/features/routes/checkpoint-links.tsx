import type { Checkpoint } from '@plant-safety/domain/routes/route-schema';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useStoredRecords } from '../../session/use-records';
import { ListSection } from '../../ui/list-section';
import { EquipmentLinkRow } from '../equipment/equipment-rows';
import { ProcessCardLinkRow } from '../process-cards/process-card-rows';
import { RiskPointLinkRow } from '../risk-points/risk-point-rows';

type LinkIds = Pick<Checkpoint, 'riskPointId' | 'equipmentId' | 'parameterId'>;

/** The risk points, equipment and process cards that `sources`, which are checkpoints or results, refer to. */
export function CheckpointLinks({ sources }: { sources: LinkIds[] }): ReactElement {
  const t = useTranslate();
  const listIds = (field: keyof LinkIds): string[] => [...new Set(sources.flatMap((source) => source[field] ?? []))];
  const parameterIds = listIds('parameterId');
  const cards = useStoredRecords('process_card').filter((card) =>
    card.parameters.some(({ id }) => parameterIds.includes(id)),
  );
  return (
    <>
      <ListSection title={t('routes.controlledRisks')}>
        {listIds('riskPointId').map((id) => (
          <RiskPointLinkRow key={id} riskPointId={id} />
        ))}
      </ListSection>
      <ListSection title={t('equipment.title')}>
        {listIds('equipmentId').map((id) => (
          <EquipmentLinkRow key={id} equipmentId={id} />
        ))}
      </ListSection>
      <ListSection title={t('processCards.title')}>
        {cards.map((card) => (
          <ProcessCardLinkRow key={card.id} card={card} />
        ))}
      </ListSection>
    </>
  );
}
