import type { Role } from '@plant-safety/domain/users/user-schema';

export const DEMO_PASSWORD = 'riverside-demo';

/** Fictional people. */
export const DEMO_ACCOUNTS = {
  worker: { name: 'Li Wei', email: 'worker@example.com', roles: ['worker'] },
  operator: { name: 'Zhao Min', email: 'operator@example.com', roles: ['worker'] },
  supervisor: { name: 'Chen Jie', email: 'supervisor@example.com', roles: ['supervisor'] },
  nightSupervisor: { name: 'Zhou Tao', email: 'night@example.com', roles: ['supervisor'] },
  ehs: { name: 'Sun Li', email: 'ehs@example.com', roles: ['ehs'] },
  technician: { name: 'Liu Yang', email: 'technician@example.com', roles: ['technician'] },
  admin: { name: 'Wang Fang', email: 'admin@example.com', roles: ['admin'] },
} satisfies Record<string, { name: string; email: string; roles: Role[] }>;

export type DemoAccountName = keyof typeof DEMO_ACCOUNTS;
