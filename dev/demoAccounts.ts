import type { UserRole } from '@quadside/rules/accounts/types';

export const DEMO_PASSWORD = 'quadside-demo';

export const DEMO_ACCOUNTS: { name: string; email: string; role: UserRole }[] = [
  { name: 'Mara Okafor', email: 'mara.okafor@uni.example', role: 'lecturer' },
  { name: 'Jun Lindqvist', email: 'jun.lindqvist@uni.example', role: 'student' },
  { name: 'Amira Benali', email: 'amira.benali@uni.example', role: 'student' },
];
