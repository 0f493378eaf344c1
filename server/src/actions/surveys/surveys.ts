import { isDeepStrictEqual } from 'node:util';
import { isSurveyClosed } from '@quadside/rules/surveys/permissions';
import type { NewSurvey, SurveyChanges } from '@quadside/rules/surveys/schemas';
import { Transaction } from 'sequelize';
import type { Context } from '../../context';
import { InvalidInputError, RequestError } from '../../errors';
import type { PostKindActions } from '../posts/postKindActions';

function parseCloseTime(timestamp: string | null | undefined): Date | null {
  return timestamp ? new Date(timestamp) : null;
}

function assertClosesInFuture({ now }: Context, closesAt: Date | null): void {
  if (isSurveyClosed(closesAt, now)) {
    throw new InvalidInputError({ 'survey.closesAt': { code: 'closeTimeInPast' } });
  }
}

async function insertOptions({ db }: Context, postId: string, labels: string[]): Promise<void> {
  await db.models.SurveyOption.bulkCreate(
    labels.map((label, position) => ({ postId, position, label })),
  );
}

async function getOptionLabels({ db }: Context, postId: string): Promise<string[]> {
  const options = await db.models.SurveyOption.findAll({ where: { postId }, order: ['position'] });
  return options.map(({ label }) => label);
}

async function insertSurvey(context: Context, postId: string, input: NewSurvey): Promise<void> {
  const { question, options, multiple = false } = input;
  const closesAt = parseCloseTime(input.closesAt);
  assertClosesInFuture(context, closesAt);
  await context.db.models.Survey.create({ postId, question, multiple, closesAt });
  await insertOptions(context, postId, options);
}

async function updateSurvey(
  context: Context,
  postId: string,
  changes: SurveyChanges,
): Promise<void> {
  const { Survey, SurveyOption } = context.db.models;
  const survey = await Survey.findByPk(postId, {
    lock: Transaction.LOCK.NO_KEY_UPDATE,
    rejectOnEmpty: true,
  });
  const currentLabels = await getOptionLabels(context, postId);
  const {
    question = survey.question,
    multiple = survey.multiple,
    options = currentLabels,
  } = changes;

  const hasNewOptions = !isDeepStrictEqual(options, currentLabels);
  if (survey.voterCount > 0 && (hasNewOptions || multiple !== survey.multiple)) {
    throw new RequestError(409, 'surveyFrozen');
  }
  if (changes.closesAt !== undefined) survey.closesAt = parseCloseTime(changes.closesAt);
  if (survey.changed('closesAt')) assertClosesInFuture(context, survey.closesAt);

  await survey.set({ question, multiple, revision: survey.revision + 1 }).save();
  if (hasNewOptions) {
    await SurveyOption.destroy({ where: { postId } });
    await insertOptions(context, postId, options);
  }
}

export const surveyKindActions: PostKindActions = {
  async insert(context, { post }, { survey }) {
    if (survey) await insertSurvey(context, post.id, survey);
  },
  async update(context, { post }, { survey }) {
    if (survey) await updateSurvey(context, post.id, survey);
  },
  async remove({ db }, { post }) {
    await db.models.Survey.destroy({ where: { postId: post.id } });
  },
};
