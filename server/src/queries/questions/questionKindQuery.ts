import type { Question } from '@quadside/rules/questions/types';
import type { PostKindQuery } from '../posts/postKindQuery';

export const questionKindQuery: PostKindQuery<Question> = {
  sql: `
    SELECT json_build_object(
      'isAnswered', posts.is_answered,
      'sameQuestionCount', posts.same_question_count,
      'hasSameQuestion', posts.same_question_count > 0 AND (
        SELECT true FROM same_question_marks WHERE post_id = posts.id AND user_id = $1
      ) IS TRUE)`,
  present: (_context, question, post) => (post.deleted ? {} : { question }),
};
