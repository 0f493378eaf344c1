import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import type { FakeServices } from '../../fakes/fakeServices';
import { advanceTime } from './renderApp';

/** Presses a control, then completes the animation and the requests that follow. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(500);
  await advanceTime(500);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export async function tapNotification({ notifier }: FakeServices, path: string) {
  act(() => notifier.tapNotification({ id: path, category: 'posts', title: '', body: '', path }));
  await advanceTime(500);
  await advanceTime(500);
}

export async function pullToRefresh() {
  act(() => void screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
  await advanceTime();
}
