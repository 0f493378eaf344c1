import type { Survey } from '@quadside/rules/surveys/types';
import { requireSuccess } from './apiClient';
import { addMembers, createForum } from './forums';
import { createPost } from './posts';
import type { TestServer } from './testServer';
import { createLecturer, createStudent, type TestUser } from './users';

type SurveyPost = { id: string; survey: Survey };

/** Creates a single-choice survey with the options Yes and No, and returns its post. */
export function createSurvey(author: TestUser, forum: { id: string }, fields = {}) {
  return createPost(author, forum, {
    kind: 'survey',
    body: '',
    survey: {
      question: 'Shall we meet on Friday?',
      options: ['Yes', 'No'],
      multiple: false,
      ...fields,
    },
  });
}

/** Creates a private forum with a survey by its owner, and two other members. */
export async function createForumWithSurvey(server: TestServer, surveyFields = {}) {
  const author = await createLecturer(server);
  const voter = await createStudent(server);
  const otherMember = await createStudent(server, 'Amira Benali');
  const forum = await createForum(author, { visibility: 'private' });
  await addMembers(author, forum, voter, otherMember);
  return {
    author,
    voter,
    otherMember,
    forum,
    post: await createSurvey(author, forum, surveyFields),
  };
}

export function getOptionIds({ survey }: SurveyPost, ...labels: string[]) {
  return labels.map((label) => survey.options.find((option) => option.label === label)?.id);
}

export function sendVote(voter: TestUser, post: SurveyPost, ...labels: string[]) {
  return voter.put(`/posts/${post.id}/vote`, { optionIds: getOptionIds(post, ...labels) });
}

export function castVote(voter: TestUser, post: SurveyPost, ...labels: string[]) {
  return requireSuccess(sendVote(voter, post, ...labels));
}

export async function getSurvey(member: TestUser, post: SurveyPost) {
  const { survey } = await requireSuccess(member.get(`/posts/${post.id}`));
  return survey;
}

/** Returns each option's vote count by its label. */
export function getVoteCounts({ options }: Pick<Survey, 'options'>) {
  return Object.fromEntries(options.map(({ label, votes }) => [label, votes]));
}
