import { linking } from '../../../src/navigation/linking';
import { screenVisits } from '../../e2e/accessibility/screenVisits';

// A browser always uses the server that served it.
const PHONE_ONLY_SCREENS = ['ServerAddress'];

test('the accessibility check visits every registered screen', () => {
  const { Tabs, ...stackScreens } = linking.config.screens;
  const registeredNames = Object.keys({ ...Tabs.screens, ...stackScreens });
  const visitedNames = Object.values(screenVisits)
    .flat()
    .map(({ screen }) => screen);

  expect(new Set([...visitedNames, ...PHONE_ONLY_SCREENS])).toEqual(new Set(registeredNames));
});
