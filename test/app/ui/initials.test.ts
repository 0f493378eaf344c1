import { getInitials } from '../../../src/components/ui/initials';

test.each([
  ['Mara Okafor', 'MO'],
  ['  maría  de la cruz ', 'MC'],
  ['Algorithms', 'AL'],
  ['Олена Коваль', 'ОК'],
  ['E\u0301mile Zola', 'E\u0301Z'],
  ['𠮷田', '𠮷田'],
  ['👩‍🔬 Lab (Physics) 🇬🇧', 'LP'],
  ['🎉🎉', ''],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
