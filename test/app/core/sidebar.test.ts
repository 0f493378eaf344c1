import { signedInScreens } from '../../../src/navigation/signedInScreens';
import { tabs } from '../../../src/navigation/tabs';

test.each(tabs)('every screen under /$path highlights the $name tab', (tab) => {
  const mismatchedScreens = signedInScreens.filter(
    ({ path, tabName }) => path.startsWith(`${tab.path}/`) && tabName !== tab.name,
  );
  expect(mismatchedScreens.map(({ name }) => name)).toEqual([]);
});
