import { listParameterChanges } from '@plant-safety/domain/process-cards/parameter-changes';
import { filterLinkedRoutes } from '@plant-safety/domain/process-cards/parameter-links';
import type { Parameter, ParameterChange, ProcessCard } from '@plant-safety/domain/process-cards/process-card-schema';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useStoredRecords } from '../../session/use-records';
import { ListSection } from '../../ui/list-section';
import { Notice } from '../../ui/notice';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { ParameterChangeRow } from './parameter-change-row';

/** The changes from `card` to the edited `parameters`, and their effect on routes. */
export function RevisionPreview({ card, parameters }: { card: ProcessCard; parameters: Parameter[] }): ReactElement {
  const t = useTranslate();
  const routes = useStoredRecords('route');
  const changes = listParameterChanges(card.parameters, parameters);

  function formatRouteNames(changeKind: ParameterChange['kind']): string {
    const changedParameters = changes.filter(({ kind }) => kind === changeKind).map(({ parameter }) => parameter);
    return filterLinkedRoutes(routes, changedParameters)
      .map(({ name }) => name)
      .join(t('common.listSeparator'));
  }

  const updatedRouteNames = formatRouteNames('changed');
  const unlinkedRouteNames = formatRouteNames('removed');
  return (
    <>
      <ListSection title={t('processCards.revisions.changes', { version: card.version + 1 })}>
        {changes.map((change) => (
          <ParameterChangeRow key={change.parameter.id} change={change} />
        ))}
      </ListSection>
      {updatedRouteNames !== '' && (
        <Notice
          tone="brand"
          icon={RECORD_ICONS.route}
          title={updatedRouteNames}
          text={t('processCards.revisions.updateEffect')}
        />
      )}
      {unlinkedRouteNames !== '' && (
        <Notice
          tone="warning"
          icon={Unlink}
          title={unlinkedRouteNames}
          text={t('processCards.revisions.removalEffect')}
        />
      )}
    </>
  );
}
