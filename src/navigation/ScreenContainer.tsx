import { Fragment, type ComponentProps, type ReactElement } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

/** What both navigators put around every screen. */
export function ScreenContainer(props: ComponentProps<typeof ScreenErrorBoundary>): ReactElement {
  const { FocusScope = Fragment } = useServices();
  return (
    <FocusScope>
      <ScreenErrorBoundary {...props} />
    </FocusScope>
  );
}
