import type { ImportResult, RowError } from '@plant-safety/domain/imports/import-schema';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { joinFacts, Text } from '../../ui/text';

const PAGE_SIZE = 40;

function RowErrorRow({ error }: { error: RowError }): ReactElement {
  const t = useTranslate();
  const { sheetName, rowNumber, header, code, value = '', limit = null, otherRowNumber = null } = error;
  return (
    <ListRow title={joinFacts(sheetName, t('imports.row', { rowNumber }), header)}>
      {value !== '' && (
        <Row>
          <Badge tone="danger" label={value} />
        </Row>
      )}
      <Text variant="secondary">{t(`imports.rowErrors.${code}`, { limit, otherRowNumber })}</Text>
    </ListRow>
  );
}

export function RowErrorList({ result: { errors, errorCount } }: { result: ImportResult }): ReactElement {
  const t = useTranslate();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hasNextPage = visibleCount < errors.length;
  return (
    <>
      <Column role="alert">
        <Notice
          tone="danger"
          icon={CircleAlert}
          title={t('imports.errorCount', { count: errorCount })}
          text={t('imports.errorText')}
        />
      </Column>
      <ListCard>
        {errors.slice(0, visibleCount).map((error, index) => (
          <RowErrorRow key={index} error={error} />
        ))}
      </ListCard>
      {hasNextPage && (
        <Button
          compact
          variant="link"
          label={t('common.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {!hasNextPage && errorCount > errors.length && (
        <Text variant="secondary" align="center">
          {t('imports.moreErrors', { count: errorCount - errors.length })}
        </Text>
      )}
    </>
  );
}
