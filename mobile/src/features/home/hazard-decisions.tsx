import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { ListSection } from '../../ui/list-section';
import { HazardRow } from '../hazards/hazard-rows';
import { useHazardDecisions } from './use-hazard-decisions';

const MAX_ROW_COUNT = 3;

export function HazardDecisions(): ReactElement {
  const t = useTranslate();
  const hazards = useHazardDecisions();
  return (
    <ListSection
      title={t('home.hazardsNeedingMe')}
      link={{ label: t('common.seeAll'), onPress: () => router.push('/hazards') }}
    >
      {hazards.slice(0, MAX_ROW_COUNT).map((hazard) => (
        <HazardRow key={hazard.id} hazard={hazard} />
      ))}
    </ListSection>
  );
}
