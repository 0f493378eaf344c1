import { screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { SettingsRow } from '../../../src/components/ui/SettingsRow';
import { renderPrimitive } from './renderPrimitive';

test('large text moves a setting’s value under its description', () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(2);

  renderPrimitive(<SettingsRow label="Homework 1" description="Out of 100" value="Leave out" />);

  expect(screen.getByText('Out of 100\nLeave out')).toBeOnTheScreen();
});
