import type { Language } from '@plant-safety/domain/users/user-schema';
import type { ReactElement } from 'react';
import type { ThemeMode } from '../../session/account-store';
import { useAccount, useTranslate } from '../../session/use-account';
import { usePlant } from '../../session/use-records';
import { ListCard } from '../../ui/card';
import { ChoiceField } from '../../ui/forms/choice-field';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screens/screen';
import { spacing } from '../../ui/theme';
import { MyCertificatesRow } from '../certificates/certificate-rows';
import { OutboxRow } from '../outbox/outbox-row';
import { PushStatusRow } from '../push/push-status-row';
import { MyTrainingRecordRow } from '../training/training-rows';
import { ProfileRow } from './profile-row';
import { SignOutButton } from './sign-out-button';

// Each language has its own name, so that a user can find it from any other.
const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'zh-CN', label: '简体中文' },
];
const THEME_MODES: ThemeMode[] = ['system', 'light', 'dark'];

export function MeScreen(): ReactElement {
  const t = useTranslate();
  const plant = usePlant();
  const account = useAccount((state) => state);
  return (
    <Screen title={t('accounts.me.title')} overline={plant.name} headerKind="tab">
      <ListCard>
        <ProfileRow />
      </ListCard>
      <ListCard>
        <MyCertificatesRow />
        <MyTrainingRecordRow />
        <OutboxRow />
      </ListCard>
      <ListCard>
        <PushStatusRow />
      </ListCard>
      <ChoiceField
        label={t('accounts.me.language')}
        options={LANGUAGE_OPTIONS}
        value={account.language}
        onChange={(language) => void account.updateAccount({ language })}
      />
      <ChoiceField
        label={t('accounts.me.theme')}
        columnCount={3}
        options={THEME_MODES.map((value) => ({ value, label: t(`accounts.me.themes.${value}`) }))}
        value={account.themeMode}
        onChange={(themeMode) => void account.updateAccount({ themeMode })}
      />
      <Column style={{ marginTop: spacing.md }}>
        <SignOutButton />
      </Column>
    </Screen>
  );
}
