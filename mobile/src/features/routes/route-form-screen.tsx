import { canEditRoutes } from '@plant-safety/domain/routes/route-permissions';
import { DEFAULT_SCHEDULE, routeUpdateSchema, type Route } from '@plant-safety/domain/routes/route-schema';
import { useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useSaveRecord } from '../../session/use-save-record';
import { bindField } from '../../ui/forms/field-frame';
import { FormScreen } from '../../ui/forms/form-screen';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-schema-form';
import { goBack } from '../../ui/navigation';
import { RecordEditor } from '../../ui/records/record-editor';
import { showSuccessToast } from '../../ui/toast';
import { AreaField } from '../areas/area-fields';
import { useDefaultAreaId } from '../areas/use-areas';
import { MultiUserField } from '../users/user-fields';
import { CheckpointListField } from './checkpoint-list-field';
import type { RouteValues } from './route-values';
import { ScheduleFields } from './schedule-fields';

function RouteForm({ title, route }: { title: string; route?: Route }): ReactElement {
  const t = useTranslate();
  const saveRoute = useSaveRecord('route', route);
  const defaultAreaId = useDefaultAreaId();
  const defaultValues: RouteValues = route ?? {
    ...DEFAULT_SCHEDULE,
    name: '',
    areaId: defaultAreaId,
    frequency: 'daily',
    assigneeIds: [],
    checkpoints: [],
  };
  const { form, controller } = useSchemaForm({
    defaultValues,
    schema: routeUpdateSchema,
    draftKey: `route:${route?.id ?? 'new'}`,
    async onSubmit(input) {
      await saveRoute(input);
      goBack();
      showSuccessToast(t('common.saved'));
    },
  });
  const areaId = useStore(form.store, ({ values }) => values.areaId);
  return (
    <FormScreen title={title} controller={controller}>
      <form.Field name="name">{(field) => <TextField label={t('routes.name')} {...bindField(field)} />}</form.Field>
      <form.Field name="areaId">{(field) => <AreaField {...bindField(field)} />}</form.Field>
      <form.Field name="assigneeIds">
        {(field) => (
          <MultiUserField
            label={t('routes.assignees')}
            placeholder={t('routes.supervisorsOnly')}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <ScheduleFields form={form} />
      <form.Field name="checkpoints">
        {(field) => <CheckpointListField areaId={areaId} {...bindField(field)} />}
      </form.Field>
    </FormScreen>
  );
}

export function RouteFormScreen({ routeId }: { routeId?: string }): ReactElement {
  const t = useTranslate();
  const title = t(routeId ? 'routes.edit' : 'routes.add');
  return (
    <RecordEditor title={title} recordType="route" recordId={routeId} isAllowed={canEditRoutes}>
      {(route) => <RouteForm title={title} route={route} />}
    </RecordEditor>
  );
}
