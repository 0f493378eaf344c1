import { fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { Linking } from 'react-native';
import { CollapsibleText } from '../../../src/components/posts/CollapsibleText';
import { splitLinks } from '../../../src/utils/splitLinks';
import { renderComponent } from '../support/renderApp';

test.each([
  ['See https://uni.example/notes.', ['https://uni.example/notes']],
  ['(https://uni.example/Tree_(graph))', ['https://uni.example/Tree_(graph)']],
  ['www.example.org/a?b=1', ['https://www.example.org/a?b=1']],
  ['Ask mara@example.org', ['mailto:mara@example.org']],
  ['Run sort.py, then run.sh', []],
  ['javascript:alert(1) file:///notes.txt ftp://example.org quadside://app/home', []],
])('the links in "%s" are %j', (text, expectedUrls) => {
  expect(splitLinks(text).flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
});

test('splitting changes no character of the text', () => {
  const unit = fc.constantFrom('https://', 'www.', 'a', '.org', '@', ' ', '\r\n', '😀', 'İ', ')');
  const property = fc.property(fc.string({ unit }), (text) => {
    expect(
      splitLinks(text)
        .map((segment) => segment.text)
        .join(''),
    ).toBe(text);
  });
  fc.assert(property, { seed: 1, numRuns: 1_000 });
});

test('a link that the excerpt cuts short opens its whole URL', async () => {
  const url = `https://uni.example/${'a'.repeat(400)}`;
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await renderComponent(<CollapsibleText text={`Slides: ${url}`} onPress={jest.fn()} />);

  fireEvent.press(screen.getByRole('link'));

  expect(Linking.openURL).toHaveBeenCalledWith(url);
});
