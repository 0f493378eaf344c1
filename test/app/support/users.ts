import type { User } from '@quadside/rules/accounts/types';

export const STUDENT: User = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Jun Lindqvist',
  email: 'jun.lindqvist@campus.example',
  role: 'student',
  avatarUrl: null,
  createdAt: '2027-01-04T09:00:00.000Z',
};

export const LECTURER: User = {
  ...STUDENT,
  id: '00000000-0000-4000-8000-000000000002',
  name: 'Mara Okafor',
  email: 'mara.okafor@campus.example',
  role: 'lecturer',
};
