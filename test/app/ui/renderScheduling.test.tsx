import { render, renderHook, screen } from '@testing-library/react-native';
import { FlatList, Text } from 'react-native';
import { ListCell } from '../../../src/components/common/ListCell';
import { useHasPainted } from '../../../src/hooks/useHasPainted';

test('useHasPainted is false in the first render and true afterwards', () => {
  const values: boolean[] = [];

  renderHook(() => values.push(useHasPainted()));

  expect([values[0], values.at(-1)]).toEqual([false, true]);
});

test('a ListCell renders its row again only when the props of that row change', () => {
  const Row = jest.fn(({ label }: { label: string }) => <Text>{label}</Text>);
  const buildList = (selectedName: string) => (
    <FlatList
      data={['Ada', 'Grace']}
      CellRendererComponent={ListCell}
      renderItem={({ item }) => <Row label={item === selectedName ? `${item} ✓` : item} />}
    />
  );
  render(buildList(''));
  Row.mockClear();

  screen.rerender(buildList('Grace'));

  expect(Row.mock.calls.map(([props]) => props.label)).toEqual(['Grace ✓']);
});
