import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../ui/Button';

interface HistorySectionProps {
  label: string;
  /** Mounted only while expanded, so that its request is made on demand. */
  children: ReactNode;
}

export function HistorySection({ label, children }: HistorySectionProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Button
        variant="text"
        icon={isExpanded ? 'chevron-up' : 'history'}
        label={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && children}
    </>
  );
}
