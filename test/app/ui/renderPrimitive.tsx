import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FeedbackProvider } from '../../../src/components/ui/FeedbackProvider';
import { AppearanceProvider } from '../../../src/contexts/AppearanceContext';
import { createI18n } from '../../../src/localization/createI18n';

const i18n = createI18n();

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

function Providers({ children }: { children: ReactNode }) {
  return (
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <I18nextProvider i18n={i18n}>
        <AppearanceProvider mode="light">
          <FeedbackProvider>{children}</FeedbackProvider>
        </AppearanceProvider>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}

/** Renders `element` without a store or a navigator, which primitives must not need. */
export function renderPrimitive(element: ReactElement) {
  return render(element, { wrapper: Providers });
}
