import { idSchema } from '@plant-safety/domain/records/field-schemas';
import { getRecordPath } from '@plant-safety/domain/records/resource-paths';
import { NotFoundError } from '@plant-safety/domain/errors/domain-errors';
import { appendMeasureCheckpoints, hasMeasureCheckpoint } from '@plant-safety/domain/risk-points/risk-coverage';
import { measureSchema, type RiskPoint } from '@plant-safety/domain/risk-points/risk-point-schema';
import { isRouteActive } from '@plant-safety/domain/routes/route-schedule';
import type { Route } from '@plant-safety/domain/routes/route-schema';
import { useStore } from '@tanstack/react-form';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useTranslate } from '../../session/use-account';
import { useRecordTable } from '../../session/use-records';
import { useSession } from '../../session/use-session';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { compareNames } from '../../ui/compare-text';
import { bindField, FieldFrame, type FieldBinding } from '../../ui/forms/field-frame';
import { FormSheet } from '../../ui/forms/form-sheet';
import { SelectField, toggleValue } from '../../ui/forms/select-field';
import { useSchemaForm } from '../../ui/forms/use-schema-form';
import { CheckRow, ListRow } from '../../ui/list-row';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { showSuccessToast } from '../../ui/toast';
import { EquipmentField } from '../equipment/equipment-fields';
import { formatSchedule } from '../routes/route-text';

const selectionSchema = z.object({
  routeId: idSchema,
  equipmentId: idSchema.nullable(),
  measures: z.array(measureSchema).min(1),
});

interface MeasureChecklistProps extends FieldBinding<string[]> {
  riskPoint: RiskPoint;
  route: Route | undefined;
}

function MeasureChecklist({ riskPoint, route, value, onChange, error }: MeasureChecklistProps): ReactElement {
  const t = useTranslate();
  return (
    <FieldFrame label={t('riskPoints.addToRoute.measures')} hint={t('riskPoints.addToRoute.hint')} error={error}>
      <ListCard>
        {riskPoint.measures.map((measure, index) =>
          route && hasMeasureCheckpoint(route, riskPoint.id, measure) ? (
            <ListRow
              key={index}
              title={measure}
              titleColor="textSecondary"
              subtitle={t('riskPoints.addToRoute.alreadyAdded')}
            />
          ) : (
            <CheckRow
              key={index}
              title={measure}
              value={value.includes(measure)}
              onChange={() => onChange(toggleValue(value, measure))}
            />
          ),
        )}
      </ListCard>
    </FieldFrame>
  );
}

/** Turns control measures into checkpoints of a route. */
export function AddToRouteSheet({ riskPoint, onClose }: { riskPoint: RiskPoint; onClose(): void }): ReactElement {
  const t = useTranslate();
  const { runOnlineCommand } = useSession();
  const routeTable = useRecordTable('route');
  const equipmentTable = useRecordTable('equipment');
  const routes = [...routeTable.values()].filter(isRouteActive).sort(compareNames);
  const areaRoutes = routes.filter(({ areaId }) => areaId === riskPoint.areaId);
  const routeOptions = [...new Set([...areaRoutes, ...routes])].map((route) => ({
    value: route.id,
    label: route.name,
    description: formatSchedule(route, t),
  }));

  const { form, controller } = useSchemaForm({
    defaultValues: {
      routeId: areaRoutes[0]?.id ?? null,
      equipmentId: riskPoint.equipmentIds.find((id) => equipmentTable.get(id)?.archivedAt === null) ?? null,
      measures: riskPoint.measures,
    },
    schema: selectionSchema,
    toInput(values) {
      const route = routeTable.get(values.routeId ?? '');
      const measures = values.measures.filter(
        (measure) => !route || !hasMeasureCheckpoint(route, riskPoint.id, measure),
      );
      return { ...values, measures };
    },
    async onSubmit({ routeId, measures, equipmentId }) {
      const route = routeTable.get(routeId);
      if (!route) throw new NotFoundError('route', routeId);
      const checkpoints = appendMeasureCheckpoints(route, riskPoint.id, measures, equipmentId);
      const body = { checkpoints, version: route.version };
      await runOnlineCommand({ method: 'PATCH', path: getRecordPath('route', routeId), body });
      onClose();
      showSuccessToast(t('riskPoints.addToRoute.added', { routeName: route.name }));
    },
  });
  const selectedRoute = routeTable.get(useStore(form.store, ({ values }) => values.routeId ?? ''));

  function openRouteForm(): void {
    onClose();
    router.push('/routes/new');
  }

  return (
    <FormSheet
      title={t('riskPoints.addToRoute.title')}
      controller={controller}
      submitLabel={t('riskPoints.addToRoute.submit')}
      onClose={onClose}
    >
      <form.Field name="routeId">
        {(field) => (
          <SelectField
            label={t('riskPoints.addToRoute.route')}
            icon={RECORD_ICONS.route}
            options={routeOptions}
            emptyText={t('riskPoints.addToRoute.noRoutes')}
            renderEmptyAction={() => <Button label={t('routes.add')} onPress={openRouteForm} />}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <form.Field name="equipmentId">
        {(field) => <EquipmentField isOptional preferredAreaId={riskPoint.areaId} {...bindField(field)} />}
      </form.Field>
      <form.Field name="measures">
        {(field) => <MeasureChecklist riskPoint={riskPoint} route={selectedRoute} {...bindField(field)} />}
      </form.Field>
    </FormSheet>
  );
}
