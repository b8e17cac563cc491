import { filterLinkedRoutes } from '@plant-safety/domain/process-cards/parameter-links';
import { listParameterReadings } from '@plant-safety/domain/process-cards/parameter-trend';
import type { Parameter, ProcessCard } from '@plant-safety/domain/process-cards/process-card-schema';
import type { Trend } from '@plant-safety/domain/rounds/round-schema';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useOnlineQuery } from '../../session/use-online-query';
import { useStoredRecords } from '../../session/use-records';
import { ListSection } from '../../ui/list-section';
import { Notice } from '../../ui/notice';
import { RouteRow } from '../routes/route-rows';
import { ParameterCard } from './parameter-card';

export function ParameterOverview({ card }: { card: ProcessCard }): ReactElement {
  const t = useTranslate();
  const rounds = useStoredRecords('round');
  const linkedRoutes = filterLinkedRoutes(useStoredRecords('route'), card.parameters);
  const { data: trends = [], error, refetch } = useOnlineQuery<Trend[]>(`/process-cards/${card.id}/trends`);

  /** The server's 30 days, then any later readings of the stored rounds. Offline, only the latter. */
  function listPoints(parameter: Parameter): Trend['points'] {
    const serverPoints = trends.find(({ id, unit }) => id === parameter.id && unit === parameter.unit)?.points ?? [];
    const lastServerPoint = serverPoints.at(-1);
    const storedPoints = listParameterReadings(rounds, parameter);
    return lastServerPoint
      ? [...serverPoints, ...storedPoints.filter(({ at }) => at > lastServerPoint.at)]
      : storedPoints;
  }

  return (
    <>
      {error && (
        <Notice tone="neutral" icon={CloudOff} title={t('common.historyUnavailable')} onPress={() => void refetch()} />
      )}
      {card.parameters.map((parameter) => (
        <ParameterCard
          key={parameter.id}
          parameter={parameter}
          points={listPoints(parameter)}
          isOnRoute={filterLinkedRoutes(linkedRoutes, [parameter]).length > 0}
        />
      ))}
      <ListSection title={t('processCards.linkedRoutes')}>
        {linkedRoutes.map((route) => (
          <RouteRow key={route.id} route={route} />
        ))}
      </ListSection>
    </>
  );
}
