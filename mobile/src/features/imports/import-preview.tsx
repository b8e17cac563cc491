import type { ImportKind, ImportResult, RecordChange } from '@plant-safety/domain/imports/import-schema';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { Badge, TagBadge } from '../../ui/badge';
import { FactList } from '../../ui/fact-list';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';
import { Notice } from '../../ui/notice';
import { StatisticCard } from '../../ui/statistic-card';
import { joinFacts, Text } from '../../ui/text';

const ACTIONS = ['created', 'updated', 'unchanged'] as const;
const MAX_LISTED_NAME_COUNT = 30;

export function ImportCounts({ result }: { result: ImportResult }): ReactElement {
  const t = useTranslate();
  const statistics = ACTIONS.map((action) => ({
    label: t(`imports.actions.${action}`),
    value: result[`${action}Count`],
  }));
  return <StatisticCard statistics={statistics} />;
}

function ChangeRow({ kind, change }: { kind: ImportKind; change: RecordChange }): ReactElement {
  const t = useTranslate();
  const { action, name, tag, areaName, itemCount = 0, removedItemCount = 0 } = change;
  const itemCountKey = kind === 'routes' ? 'routes.checkpointCount' : 'training.questionCount';
  return (
    <ListRow
      title={name}
      trailing={<Badge label={t(`imports.actions.${action}`)} tone={action === 'created' ? 'success' : 'info'} />}
    >
      <Row wrap>
        {tag !== undefined && <TagBadge tag={tag} />}
        <Text variant="secondary">{joinFacts(areaName, itemCount > 0 && t(itemCountKey, { count: itemCount }))}</Text>
        {removedItemCount > 0 && (
          <Badge tone="warning" label={t('imports.removedCount', { count: removedItemCount })} />
        )}
      </Row>
    </ListRow>
  );
}

/** What a file without errors would change. */
export function ImportPreview({ kind, result }: { kind: ImportKind; result: ImportResult }): ReactElement {
  const t = useTranslate();
  const { changes, removedItemCount } = result;
  const unlistedCount = result.createdCount + result.updatedCount - changes.length;
  const outcome = changes.length > 0 ? 'ready' : 'upToDate';
  const removalKey = kind === 'routes' ? 'imports.removedCheckpoints' : 'imports.removedQuestions';

  function formatNames(names: string[]): string {
    const count = names.length - MAX_LISTED_NAME_COUNT;
    const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(t('common.listSeparator'));
    return joinFacts(listedNames, count > 0 && t('imports.moreItems', { count }));
  }

  return (
    <>
      {removedItemCount > 0 ? (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t(removalKey, { count: removedItemCount })}
          text={t('imports.removedText')}
        />
      ) : (
        <Notice
          tone="success"
          icon={CircleCheck}
          title={t(`imports.${outcome}.title`)}
          text={t(`imports.${outcome}.text`)}
        />
      )}
      <ImportCounts result={result} />
      <FactList
        facts={[
          { label: t('imports.newAreas'), value: formatNames(result.createdAreaNames) },
          { label: t('imports.ignoredColumns'), value: formatNames(result.ignoredHeaders) },
          { label: t('imports.ignoredSheets'), value: formatNames(result.ignoredSheetNames) },
        ]}
      />
      <ListSection title={t('imports.changes')}>
        {changes.map((change, index) => (
          <ChangeRow key={index} kind={kind} change={change} />
        ))}
      </ListSection>
      {unlistedCount > 0 && (
        <Text variant="secondary" align="center">
          {t('imports.moreItems', { count: unlistedCount })}
        </Text>
      )}
    </>
  );
}
