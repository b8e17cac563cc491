import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useCurrentUser, usePlant } from '../../session/use-records';
import { Screen } from '../../ui/screens/screen';
import { Section } from '../../ui/section';
import { ModuleGrid } from './module-grid';
import { MODULE_GROUPS } from './module-groups';

/** The Plant tab: every module that the user's roles allow. */
export function ModuleListScreen(): ReactElement {
  const t = useTranslate();
  const user = useCurrentUser();
  const plant = usePlant();
  return (
    <Screen title={t('home.modules.title')} overline={plant.name} headerKind="tab">
      {MODULE_GROUPS.map((group) => {
        const modules = group.modules.filter(({ isAllowed }) => isAllowed?.(user) ?? true);
        if (modules.length === 0) return null;
        return (
          <Section key={group.titleKey} title={t(group.titleKey)}>
            <ModuleGrid modules={modules} />
          </Section>
        );
      })}
    </Screen>
  );
}
