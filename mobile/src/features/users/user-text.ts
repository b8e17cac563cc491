import type { User } from '@plant-safety/domain/users/user-schema';
import type { Translate } from '@plant-safety/locales/translator';

const MAX_LISTED_NAME_COUNT = 3;

export function formatRoles(user: User, t: Translate): string {
  return user.roles.map((role) => t(`users.roles.${role}`)).join(t('common.listSeparator'));
}

/** "Chen Jie or Sun Li": the first few of the users of whom any one can act. */
export function formatAlternativeNames(users: readonly User[], t: Translate): string {
  return users
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map((user) => user.name)
    .join(t('users.alternativeSeparator'));
}
