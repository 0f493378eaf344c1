import { expect, test } from 'vitest';
import { flattenMarkup, hasMarkup, stripMarkup } from './syntax';

test.each([
  'It costs $5 and $10',
  'Between $5-$10, or 5$ and 10$',
  'cd $HOME/$USER',
  '2*3*4 = 24, and a * b * c',
  'width*height*depth, x**2 + y**2 and a**b**c',
  'Call __init__ from my_class_name',
  'C:\\Users\\mia and \\\\server\\share',
  '#1 priority\n\n  <b>indented</b> &amp;',
  '@[Mia Roth](user:0b5c1f0e-7a39-4f0c-9d55-3f1f6b1c2a77) thanks',
])('%j is plain text', (text) => {
  expect(hasMarkup(text)).toBe(false);
});

test.each([
  ['## Week 3', 'Week 3'],
  ['**Bring** a _pencil_, ~~not~~ a *pen*', 'Bring a pencil, not a pen'],
  ['**Read [the notes](https://uni.example/Tree_(graph))**', 'Read the notes'],
  ['> quoted\n- first\n1. second', 'quoted\nfirst\n1. second'],
  ['```python\nf(*args, **options)\n```', 'f(*args, **options)\n'],
  [
    '**Heap**sort, *Quick*sort, Tim**sort**, un**sort**ed',
    'Heapsort, Quicksort, Timsort, unsorted',
  ],
  ['Use `*pointer*`', 'Use *pointer*'],
  ['The $n$th term is $$a_1 r^n$$', 'The nth term is a_1 r^n'],
  ['\\$x\\$', '$x$'],
])('%j without delimiters is %j', (text, expected) => {
  expect(stripMarkup(text)).toBe(expected);
});

test.each([
  ['**$\\Theta(n \\log n)$**', 'Θ(n log n)'],
  ['\\(\\alpha \\le \\sqrt{n + 1}\\)', 'α ≤ √(n + 1)'],
  ['$$\\sum_{i=1}^{10} \\frac{i^{2}}{2}x$$', '∑_(i=1)^10 ((i^2)/2)x'],
  ['$2\\,\\mathrm{T}\\left\\{n\\right\\}$', '2 T{n}'],
  ['`\\Theta` costs $5 and $10', '\\Theta costs $5 and $10'],
])('the preview of %j is %j', (text, expected) => {
  expect(flattenMarkup(text)).toBe(expected);
});
