import type { Page } from '@playwright/test';
import { fillField, pressButton } from '../support/controls';

export interface ScreenVisit {
  /** The name that the screen is registered under. */
  screen: string;
  /** The path below `/app`. `{forum}` stands for the id of `forum` in `createCampus`'s result. */
  path: string;
  /** Leads from `path` to the state to check. */
  prepare?: (page: Page) => Promise<unknown>;
  /** Text that is visible only once that state has loaded. */
  text: string;
}

async function requestResetCode(page: Page) {
  await fillField(page, 'Email', 'jun@uni.example');
  await pressButton(page, 'Send code');
}

const signedOut: ScreenVisit[] = [
  { screen: 'SignIn', path: '/sign-in', text: 'Forgot password?' },
  {
    screen: 'SignUp',
    path: '/sign-up',
    prepare: (page) => pressButton(page, 'Sign up'),
    text: 'This is required',
  },
  { screen: 'Privacy', path: '/privacy', text: 'Privacy' },
  { screen: 'ForgotPassword', path: '/forgot-password', text: 'Forgot your password?' },
  { screen: 'Code', path: '/forgot-password', prepare: requestResetCode, text: 'Check your email' },
];

const student: ScreenVisit[] = [
  { screen: 'Home', path: '/home', text: 'Algorithms' },
  { screen: 'Agenda', path: '/agenda', text: 'Problem set 4' },
  { screen: 'CalendarFeed', path: '/agenda/calendar', text: 'Create my link' },
  { screen: 'Activity', path: '/activity', text: 'Problem set' },
  { screen: 'Messages', path: '/messages', text: 'Of course' },
  { screen: 'NewMessage', path: '/messages/new', text: 'Amira Benali' },
  { screen: 'Chat', path: '/messages/{conversation}', text: 'May I come' },
  { screen: 'Account', path: '/profile', text: 'Private messages' },
  { screen: 'EditName', path: '/profile/name', text: 'Edit name' },
  { screen: 'ChangePassword', path: '/profile/password', text: 'Current password' },
  { screen: 'DeleteAccount', path: '/profile/delete', text: 'Type DELETE' },
  { screen: 'BlockedUsers', path: '/profile/blocked', text: 'Tom Whitaker' },
  { screen: 'UnknownLink', path: '/no/such/screen', text: 'nothing at this link' },
  { screen: 'JoinForum', path: '/join', text: 'Join code' },
  { screen: 'Forum', path: '/forums/{forum}', text: 'Graphs study group' },
  { screen: 'MyGrades', path: '/forums/{forum}/grades', text: 'Total so far' },
  { screen: 'Post', path: '/posts/{notes}', text: 'Thank you!' },
  {
    screen: 'Post',
    path: '/posts/{notes}',
    prepare: (page) => pressButton(page, 'View whiteboard.jpg'),
    text: 'whiteboard.jpg',
  },
  { screen: 'Post', path: '/posts/{event}', text: 'Are you going?' },
  { screen: 'Post', path: '/posts/{question}', text: 'Endorsed by a lecturer' },
  { screen: 'Post', path: '/posts/{openAssignment}', text: 'Write answer' },
  { screen: 'Attendees', path: '/posts/{event}/attendees', text: 'Amira Benali' },
  { screen: 'MyAnswer', path: '/posts/{openAssignment}/answer', text: 'Add file' },
  { screen: 'MyAnswer', path: '/posts/{endedAssignment}/answer', text: 'A clear argument.' },
  { screen: 'RequestExtension', path: '/posts/{openAssignment}/extension-request', text: 'Reason' },
  {
    screen: 'Search',
    path: '/search',
    prepare: (page) => page.getByLabel('Search posts').fill('Dijkstra'),
    text: 'negative weights',
  },
];

const lecturer: ScreenVisit[] = [
  { screen: 'CreateForum', path: '/create/class', text: 'Course code' },
  { screen: 'Forum', path: '/forums/{forum}?tab=members', text: 'Amira Benali' },
  { screen: 'Forum', path: '/forums/{forum}?tab=settings', text: 'Noor Patel' },
  { screen: 'EditForum', path: '/forums/{forum}/edit', text: 'Course code' },
  { screen: 'LeaveForum', path: '/forums/{forum}/leave', text: 'New owner' },
  { screen: 'Roster', path: '/forums/{forum}/roster', text: 'Jun Lindqvist' },
  { screen: 'ImportRoster', path: '/forums/{forum}/roster/import', text: 'Choose file' },
  { screen: 'JoinQrCode', path: '/forums/{forum}/qr-code', text: 'Algorithms' },
  { screen: 'Reports', path: '/forums/{forum}/reports', text: 'Dismiss' },
  { screen: 'Gradebook', path: '/forums/{forum}/gradebook', text: 'Amira Benali' },
  { screen: 'FillGradebook', path: '/forums/{forum}/gradebook/fill-in', text: 'Choose file' },
  { screen: 'Compose', path: '/forums/{forum}/compose?kind=survey', text: 'Add option' },
  { screen: 'EditPost', path: '/posts/{openAssignment}/edit', text: 'Maximum score' },
  { screen: 'Post', path: '/posts/{survey}', text: 'Choose one' },
  {
    screen: 'Post',
    path: '/posts/{openAssignment}',
    prepare: (page) => pressButton(page, 'End now'),
    text: 'End this assignment now?',
  },
  { screen: 'Answers', path: '/posts/{endedAssignment}/answers', text: 'Amira Benali' },
  { screen: 'Answer', path: '/posts/{endedAssignment}/answers/{answer}', text: 'sort.py' },
  { screen: 'Extensions', path: '/posts/{openAssignment}/extensions', text: 'Amira Benali' },
  { screen: 'NewExtension', path: '/posts/{openAssignment}/new-extension', text: 'Jun Lindqvist' },
  { screen: 'Extension', path: '/posts/{openAssignment}/extensions/{classmate}', text: 'hospital' },
];

/** The lecturer's screens that have another layout in a wide window. */
const wide: ScreenVisit[] = [
  { screen: 'Home', path: '/home', text: 'CS 201' },
  { screen: 'Chat', path: '/messages/{conversation}', text: 'May I come' },
  { screen: 'Gradebook', path: '/forums/{forum}/gradebook', text: 'Amira Benali' },
  { screen: 'Answers', path: '/posts/{endedAssignment}/answers?answerId={answer}', text: 'A line' },
];

export const screenVisits = { signedOut, student, lecturer, wide };
