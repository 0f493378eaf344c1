import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { Screen } from '../components/common/Screen';
import { StatusBlock } from '../components/ui/StatusBlock';
import { ScreenFailure } from './ScreenFailure';

/**
 * Returns a screen that the browser downloads when it is first opened. React.lazy would cache a
 * failed download and so make a retry impossible.
 */
export function createLazyScreen<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let LoadedComponent: ComponentType<Props> | undefined;

  return function LazyScreen(props: Props): ReactElement {
    const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
      LoadedComponent ? 'loaded' : 'loading',
    );

    useEffect(() => {
      if (status !== 'loading') return;
      loadComponent().then(
        (component) => {
          LoadedComponent = component;
          setStatus('loaded');
        },
        () => setStatus('failed'),
      );
    }, [status]);

    if (LoadedComponent) return <LoadedComponent {...props} />;
    if (status === 'failed') return <ScreenFailure onRetry={() => setStatus('loading')} />;
    return (
      <Screen title="">
        <StatusBlock status="loading" />
      </Screen>
    );
  };
}
