import { canAdministerPlant } from '@plant-safety/domain/users/user-roles';
import type { MessageKey } from '@plant-safety/locales/translator';
import { router } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser, useRecordTable } from '../../session/use-records';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';

/** Shows to an admin until a new plant has the records that its first round needs. */
export function SetupChecklist(): ReactElement | null {
  const t = useTranslate();
  const user = useCurrentUser();
  const steps: { titleKey: MessageKey; path: string; isDone: boolean }[] = [
    { titleKey: 'home.setup.areas', path: '/areas', isDone: useRecordTable('area').size > 0 },
    { titleKey: 'home.setup.equipment', path: '/equipment', isDone: useRecordTable('equipment').size > 0 },
    { titleKey: 'home.setup.people', path: '/invite', isDone: useRecordTable('user').size > 1 },
    { titleKey: 'home.setup.routes', path: '/routes', isDone: useRecordTable('route').size > 0 },
  ];
  const doneCount = steps.filter((step) => step.isDone).length;
  if (!canAdministerPlant(user) || doneCount === steps.length) return null;
  return (
    <ListSection
      title={t('home.setup.title')}
      detail={t('home.setup.progress', { done: doneCount, total: steps.length })}
    >
      {steps.map(({ titleKey, path, isDone }) => (
        <ListRow
          key={path}
          title={t(titleKey)}
          titleColor={isDone ? 'textSecondary' : 'text'}
          leading={<Icon icon={isDone ? CircleCheck : Circle} size={22} color={isDone ? 'success' : 'textSecondary'} />}
          onPress={() => router.push(path)}
        />
      ))}
    </ListSection>
  );
}
