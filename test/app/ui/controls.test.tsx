import { fireEvent, screen } from '@testing-library/react-native';

import { Badge } from '../../../src/components/ui/Badge';
import { Button } from '../../../src/components/ui/Button';
import { ChipRow } from '../../../src/components/ui/ChipRow';
import { IconButton } from '../../../src/components/ui/IconButton';
import { SwitchRow } from '../../../src/components/ui/SwitchRow';
import { Tabs } from '../../../src/components/ui/Tabs';
import { renderPrimitive } from './renderPrimitive';

const OPTIONS = [
  { value: 'posts', label: 'Posts' },
  { value: 'files', label: 'Files' },
];

test('a loading button keeps its name and ignores presses', () => {
  const onPress = jest.fn();
  renderPrimitive(<Button label="Save" loading onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));
  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  ['button', <Button key="button" label="Save" loading disabled />],
  ['icon button', <IconButton key="icon" icon="send" label="Save" loading />],
])('a loading %s stays enabled, so that it keeps the focus', (_name, button) => {
  renderPrimitive(button);
  expect(screen.getByRole('button', { name: 'Save', busy: true })).toBeEnabled();
});

test('pressing an unselected tab reports its value', () => {
  const onChange = jest.fn();
  renderPrimitive(<Tabs options={OPTIONS} value="posts" onChange={onChange} />);
  fireEvent.press(screen.getByRole('tab', { selected: false }));
  expect(onChange).toHaveBeenCalledWith('files');
});

test('pressing an unchecked chip reports its value', () => {
  const onChange = jest.fn();
  renderPrimitive(<ChipRow label="Filter" options={OPTIONS} value="files" onChange={onChange} />);
  fireEvent.press(screen.getByRole('radio', { checked: false }));
  expect(onChange).toHaveBeenCalledWith('posts');
});

test('pressing a switch row reports the opposite value', () => {
  const onValueChange = jest.fn();
  renderPrimitive(<SwitchRow label="Allow late answers" value onValueChange={onValueChange} />);
  fireEvent.press(screen.getByRole('switch', { name: 'Allow late answers', checked: true }));
  expect(onValueChange).toHaveBeenCalledWith(false);
});

test('a badge is absent for zero', () => {
  renderPrimitive(<Badge count={0} />);
  expect(screen.queryByText('0')).toBeNull();
});

test.each([
  [99, '99'],
  [100, '99+'],
])('a badge shows %i as %s', (count, expected) => {
  renderPrimitive(<Badge count={count} />);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});
