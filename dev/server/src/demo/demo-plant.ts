import type { Area } from '@plant-safety/domain/areas/area-schema';
import type { Equipment } from '@plant-safety/domain/equipment/equipment-schema';
import type { StoredFile } from '@plant-safety/domain/files/file-schema';
import type { Plant } from '@plant-safety/domain/plants/plant-schema';
import { drawSamplePhoto, type SampleScene } from '@plant-safety/preview/src/sample-photos';
import sharp from 'sharp';
import { registerUser, type UserClient } from '../user-client';
import { DEMO_ACCOUNTS, DEMO_PASSWORD, type DemoAccountName } from './demo-accounts';
import { DEMO_EQUIPMENT, STOPPED_TAGS } from './demo-equipment';

export const DEMO_TIME_ZONE = 'Asia/Shanghai';

export interface DemoPlant {
  users: Record<DemoAccountName, UserClient>;
  /** The `areaId` and `equipmentId` fields of a request about the equipment with this tag. */
  getLocation(tag: string): { areaId: string; equipmentId: string };
  /** Returns the photo's URL. */
  uploadPhoto(scene: SampleScene): Promise<string>;
}

async function createUsers(serverUrl: string): Promise<DemoPlant['users']> {
  const admin = await registerUser(serverUrl, { ...DEMO_ACCOUNTS.admin, password: DEMO_PASSWORD });
  const { inviteCode } = await admin.post<Plant>('/plants', {
    name: 'Riverside Chemical (fictional)',
    timeZone: DEMO_TIME_ZONE,
  });
  await admin.patch(`/users/${admin.id}`, { roles: DEMO_ACCOUNTS.admin.roles });

  async function addMember(accountName: DemoAccountName): Promise<UserClient> {
    const { roles, ...account } = DEMO_ACCOUNTS[accountName];
    const user = await registerUser(serverUrl, { ...account, password: DEMO_PASSWORD });
    await user.post('/plants/join', { inviteCode });
    await admin.patch(`/users/${user.id}`, { roles });
    return user;
  }

  return {
    admin,
    worker: await addMember('worker'),
    operator: await addMember('operator'),
    supervisor: await addMember('supervisor'),
    nightSupervisor: await addMember('nightSupervisor'),
    ehs: await addMember('ehs'),
    technician: await addMember('technician'),
  };
}

async function createEquipment(admin: UserClient): Promise<Map<string, Equipment>> {
  const equipmentByTag = new Map<string, Equipment>();
  for (const [areaName, namesByTag] of Object.entries(DEMO_EQUIPMENT)) {
    const area = await admin.post<Area>('/areas', { name: areaName });
    for (const [tag, name] of Object.entries(namesByTag)) {
      const status = STOPPED_TAGS.includes(tag) ? 'stopped' : 'running';
      equipmentByTag.set(tag, await admin.post('/equipment', { areaId: area.id, tag, name, status }));
    }
  }
  return equipmentByTag;
}

export async function createDemoPlant(serverUrl: string): Promise<DemoPlant> {
  const users = await createUsers(serverUrl);
  const equipmentByTag = await createEquipment(users.admin);
  return {
    users,
    getLocation(tag) {
      const equipment = equipmentByTag.get(tag);
      if (!equipment) throw new Error(`DEMO_EQUIPMENT has no tag ${tag}`);
      return { areaId: equipment.areaId, equipmentId: equipment.id };
    },
    async uploadPhoto(scene) {
      const jpeg = await sharp(Buffer.from(drawSamplePhoto(scene)))
        .jpeg()
        .toBuffer();
      return (await users.admin.sendFile<StoredFile>('/files', jpeg)).body.url;
    },
  };
}
