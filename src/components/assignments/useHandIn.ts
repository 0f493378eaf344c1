import type { HandIn } from '@quadside/rules/assignments/schemas';
import type { Assignment } from '@quadside/rules/assignments/types';
import type { Post } from '@quadside/rules/posts/types';
import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useHandInAnswerMutation } from '../../store/api/answersApi';
import { cachePost } from '../../store/api/postsApi';
import { summarizeOwnAnswer } from '../../utils/summarizeOwnAnswer';
import { matchesAnswer, type AnswerValues } from './answerDraft';

type SendAnswer = (
  request: HandIn,
  draft: { values: AnswerValues; clientId: string },
) => Promise<void>;

/** Returns a function that resolves once the server holds exactly the draft's content. */
export function useHandIn(post: Post, assignment: Assignment): SendAnswer {
  const { createUuid } = useServices();
  const dispatch = useAppDispatch();
  const [handInAnswer] = useHandInAnswerMutation();

  return async (request, { values, clientId }) => {
    const input = { ...request, postId: post.id };
    let answer = await handInAnswer({ ...input, clientId }).unwrap();
    if (!matchesAnswer(values, answer)) {
      // An earlier attempt was stored but its response was lost, and the draft has changed since.
      answer = await handInAnswer({ ...input, clientId: createUuid() }).unwrap();
    }
    const myAnswer = summarizeOwnAnswer(answer);
    dispatch(cachePost({ ...post, assignment: { ...assignment, myAnswer } }));
  };
}
