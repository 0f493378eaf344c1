import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { EntryBar } from '../../../src/components/ui/EntryBar';
import { SearchField } from '../../../src/components/ui/SearchField';
import { TextField } from '../../../src/components/ui/TextField';
import { renderPrimitive } from './renderPrimitive';

describe('TextField', () => {
  test('shows an error instead of the hint', () => {
    renderPrimitive(<TextField label="Name" value="" hint="As on your ID" error="Enter a name" />);
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
    expect(screen.queryByText('As on your ID')).toBeNull();
  });

  test('announces an error', () => {
    renderPrimitive(<TextField label="Name" value="" error="Name is too short" />);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Name is too short');
  });

  test('has no counter far from the limit', () => {
    renderPrimitive(<TextField label="Code" value="CS 201" maxCharacters={20} />);
    expect(screen.queryByText(/character/)).toBeNull();
  });

  test.each([
    ['a'.repeat(16), '4 characters left'],
    ['😀'.repeat(19), '1 character left'],
    [` ${'a'.repeat(20)} `, '0 characters left'],
    ['a'.repeat(22), '2 characters too many'],
  ])('counts "%s" against a limit of 20 as "%s"', (value, expected) => {
    renderPrimitive(<TextField label="Code" value={value} maxCharacters={20} />);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('hides a password until it is revealed', () => {
    renderPrimitive(<TextField label="Password" value="correct horse" secureTextEntry />);
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
    fireEvent.press(screen.getByRole('button', { name: 'Show password' }));
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

test('SearchField clears its text', () => {
  const onChangeText = jest.fn();
  renderPrimitive(<SearchField label="Search" value="chess" onChangeText={onChangeText} />);
  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));
  expect(onChangeText).toHaveBeenCalledWith('');
});

describe('EntryBar', () => {
  test.each([
    ['sends text', { value: 'Hello' }, 1],
    ['sends without text when that is allowed', { value: '', allowEmpty: true }, 1],
    ['does not send blank text', { value: ' \n' }, 0],
    ['does not send text over the limit', { value: 'Hello', maxCharacters: 4 }, 0],
    ['does not send again while sending', { value: 'Hello', sending: true }, 0],
    ['does not send while disabled', { value: 'Hello', disabled: true }, 0],
  ])('%s', (_name, props, expectedCallCount) => {
    const onSend = jest.fn();
    renderPrimitive(
      <EntryBar label="Comment" onChangeText={jest.fn()} onSend={onSend} {...props} />,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Send' }));
    expect(onSend).toHaveBeenCalledTimes(expectedCallCount);
  });
});
