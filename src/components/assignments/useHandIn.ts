import type { HandIn } from '@quadside/rules/assignments/schemas';
import type { Assignment } from '@quadside/rules/assignments/types';
import type { Post } from '@quadside/rules/posts/types';
import { useAppDispatch } from '../../hooks/useAppStore';
import type { Submission } from '../../hooks/useForm';
import { useHandInAnswerMutation } from '../../store/api/answersApi';
import { cachePost } from '../../store/api/postsApi';
import { summarizeOwnAnswer } from '../../utils/summarizeOwnAnswer';
import { matchesAnswer, type AnswerValues } from './answerDraft';

type SendAnswer = (request: HandIn, submission: Submission<AnswerValues>) => Promise<void>;

/** Returns a function that resolves once the server holds exactly the draft's content. */
export function useHandIn(post: Post, assignment: Assignment): SendAnswer {
  const dispatch = useAppDispatch();
  const [handInAnswer] = useHandInAnswerMutation();

  return async (request, { values, clientId, renewClientId }) => {
    const input = { ...request, postId: post.id };
    let answer = await handInAnswer({ ...input, clientId }).unwrap();
    if (!matchesAnswer(values, answer)) {
      // An earlier attempt was stored but its response was lost, and the draft has changed since.
      answer = await handInAnswer({ ...input, clientId: renewClientId() }).unwrap();
    }
    const myAnswer = summarizeOwnAnswer(answer);
    dispatch(cachePost({ ...post, assignment: { ...assignment, myAnswer } }));
  };
}
