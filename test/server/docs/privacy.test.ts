import { expect, test } from 'vitest';
import policy from '../../../src/localization/translations/en/privacy.json';

test('docs/privacy.md holds the policy that the app shows', async () => {
  const blocks = [
    '<!-- Generated from privacy.json by `npm run test:server -- docs/privacy -u`. -->',
    `# ${policy.title}`,
    policy.introduction,
    ...Object.values(policy.sections).flatMap(({ heading, paragraphs }) => [
      `## ${heading}`,
      ...Object.values(paragraphs),
    ]),
  ];

  await expect(`${blocks.join('\n\n')}\n`).toMatchFileSnapshot('../../../docs/privacy.md');
});
