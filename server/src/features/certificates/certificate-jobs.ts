import type { Certificate } from '@plant-safety/domain/certificates/certificate-schema';
import {
  EXPIRY_WARNING_DAY_COUNT,
  listCurrentCertificates,
} from '@plant-safety/domain/certificates/certificate-status';
import { addDays, toLocalDate } from '@plant-safety/domain/time/plant-time';
import { createTimeFormatter } from '@plant-safety/locales/time-formatter';
import type { PlantContext } from '../../database/transaction-context';
import { listRoleHolderIds, notifyUsers } from '../notifications/notification-service';
import { getPlant } from '../plants/plant-repository';
import { getUser } from '../users/user-repository';
import {
  listCertificatesToRemindForUpdate,
  listHolderCertificates,
  updateCertificateRow,
} from './certificate-repository';

async function notifyCertificateExpiry(
  context: PlantContext,
  certificate: Certificate,
  timeZone: string,
): Promise<void> {
  const holder = await getUser(context.transaction, certificate.holderId);
  const officerIds = await listRoleHolderIds(context, 'ehs');
  const editorIds = officerIds.length > 0 ? officerIds : await listRoleHolderIds(context, 'admin');
  await notifyUsers(context, [holder.id, ...editorIds], {
    recordType: 'certificate',
    recordId: certificate.id,
    getText(t) {
      const { today, formatDate } = createTimeFormatter(t, timeZone, context.now);
      const state = certificate.expiresOn < today ? 'expired' : 'expiring';
      return {
        title: t(`certificates.notifications.${state}`, { date: formatDate(certificate.expiresOn) }),
        body: `${holder.name} · ${certificate.kindName ?? t(`certificates.kinds.${certificate.kind}`)}`,
      };
    },
  });
}

export async function notifyExpiringCertificates(context: PlantContext): Promise<void> {
  const { transaction, plantId, now } = context;
  const { timeZone } = await getPlant(transaction, plantId);
  const lastDate = addDays(toLocalDate(now, timeZone), EXPIRY_WARNING_DAY_COUNT);
  const certificates = await listCertificatesToRemindForUpdate(transaction, lastDate);
  if (certificates.length === 0) return;

  const holderIds = certificates.map(({ holderId }) => holderId);
  const currentCertificates = listCurrentCertificates(await listHolderCertificates(transaction, holderIds));
  const currentIds = new Set(currentCertificates.map(({ id }) => id));
  for (const certificate of certificates.filter(({ id }) => currentIds.has(id))) {
    await updateCertificateRow(transaction, { ...certificate, remindedAt: now });
    await notifyCertificateExpiry(context, certificate, timeZone);
  }
}
