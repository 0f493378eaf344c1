import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SettingsRow } from '../../../src/components/ui/SettingsRow';
import { renderPrimitive } from './renderPrimitive';

test('a change to large text moves a setting’s value under its description', () => {
  const window = Dimensions.get('window');
  Dimensions.set({ window: { ...window, fontScale: 1 } });
  renderPrimitive(<SettingsRow label="Homework 1" description="Out of 100" value="Leave out" />);

  act(() => Dimensions.set({ window: { ...window, fontScale: 2 } }));

  expect(screen.getByText('Out of 100\nLeave out')).toBeOnTheScreen();
});
