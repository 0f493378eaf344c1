import { AnswerScreen } from '../screens/assignments/AnswerScreen';
import { AnswersScreen } from '../screens/assignments/AnswersScreen';
import { MyAnswerScreen } from '../screens/assignments/MyAnswerScreen';
import type { ScreenDefinition } from './types';

declare module './types' {
  interface ScreenParams {
    MyAnswer: { postId: string };
    /** `answerId` is the answer shown beside the list on a wide window. */
    Answers: { postId: string; answerId?: string; filter?: string };
    /** `filter` and `searchText` select the answers that Previous and Next step through. */
    Answer: { postId: string; answerId: string; filter?: string; searchText?: string };
  }
}

export const assignmentScreens: ScreenDefinition[] = [
  { name: 'MyAnswer', component: MyAnswerScreen, path: 'posts/:postId/answer' },
  { name: 'Answers', component: AnswersScreen, path: 'posts/:postId/answers' },
  {
    name: 'Answer',
    component: AnswerScreen,
    path: 'posts/:postId/answers/:answerId',
    handlesParamChanges: true,
  },
];
