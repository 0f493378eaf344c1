import type { Seal } from '@quadside/rules/seals/types';
import type { AnswerSealRecord } from '../db/models/seals';

export function presentSeal({ sealId, sealedAt, expiresAt }: AnswerSealRecord): Seal {
  return { id: sealId, sealedAt: sealedAt.toISOString(), expiresAt: expiresAt.toISOString() };
}
