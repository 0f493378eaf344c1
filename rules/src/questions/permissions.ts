import type { Forum, MembershipRights } from '../forums/types';

interface AuthoredContent {
  authorId: string | null;
  anonymous?: boolean;
}

/** Covers "Same question" and "Helpful". */
export function canMarkContent(viewerId: string, authorId: string | null): boolean {
  return viewerId !== authorId;
}

export function canEndorseReply(membership: MembershipRights): boolean {
  return membership.teaches;
}

export function canAcceptReply(viewerId: string, askerId: string | null): boolean {
  return viewerId === askerId;
}

export function canSetAnonymity(membership: MembershipRights): boolean {
  return membership.teaches;
}

export function isAnonymityAllowed(forum: Pick<Forum, 'type' | 'allowsAnonymous'>): boolean {
  return forum.type === 'class' && forum.allowsAnonymous;
}

/** Such a viewer replies anonymously by default, even after the class has turned anonymity off. */
export function isAnonymousAsker(viewerId: string, question: AuthoredContent): boolean {
  return question.anonymous === true && question.authorId === viewerId;
}
