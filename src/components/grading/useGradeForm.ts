import { createGradeSchema } from '@quadside/rules/assignments/schemas';
import type { Answer, Grade, StaleRevisionDetails } from '@quadside/rules/assignments/types';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useForm, type Form } from '../../hooks/useForm';
import { useResetOnSavedChange } from '../../hooks/useResetOnSavedChange';
import { cacheAnswer, useGradeAnswerMutation } from '../../store/api/answersApi';
import { parseIntegerText } from '../../utils/parseIntegerText';

interface GradeValues {
  score: string;
  feedback: string;
  /** The revision that the grader began from, or chose to replace. Every save is checked against it. */
  baseRevision: number | null;
}

interface GradeFormState {
  form: Form<GradeValues>;
  hasChanges: boolean;
  /** The answer was graded or resubmitted while the form held unsaved changes. */
  hasConflict: boolean;
}

function matchesGrade(values: GradeValues, { score, feedback }: Grade): boolean {
  return parseIntegerText(values.score) === score && values.feedback.trim() === (feedback ?? '');
}

export function useGradeForm(
  answer: Answer,
  maxScore: number,
  onSaved: () => void,
): GradeFormState {
  const dispatch = useAppDispatch();
  const [gradeAnswer] = useGradeAnswerMutation();

  const form = useForm({
    initialValues: {
      score: String(answer.score ?? ''),
      feedback: answer.feedback ?? '',
      baseRevision: answer.revision ?? null,
    },
    schema: createGradeSchema(maxScore),
    toRequest: ({ score, feedback, baseRevision }) => ({
      score: parseIntegerText(score),
      feedback,
      revision: baseRevision,
    }),
    draftKey: `grade:${answer.id}`,
    async onSubmit(grade): Promise<void> {
      await gradeAnswer({ answerId: answer.id, ...grade }).unwrap();
      onSaved();
    },
    onError(error): boolean {
      if (error.kind !== 'server' || error.code !== 'staleRevision') return false;
      dispatch(cacheAnswer((error.details as StaleRevisionDetails).answer));
      return true;
    },
  });
  useResetOnSavedChange(answer, (saved) => matchesGrade(form.values, saved), form.reset);

  const hasChanges = !matchesGrade(form.values, answer);
  const hasConflict = hasChanges && form.values.baseRevision !== answer.revision;
  return { form, hasChanges, hasConflict };
}
