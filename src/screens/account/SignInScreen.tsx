import type { ReactElement } from 'react';
import { Screen } from '../../components/common/Screen';
import { Wordmark } from '../../components/ui/Wordmark';

export function SignInScreen(): ReactElement {
  return (
    <Screen title="" header={null} scrollable>
      <Wordmark size="large" />
    </Screen>
  );
}
