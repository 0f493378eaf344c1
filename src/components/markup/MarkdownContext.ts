import type { FormulaDrawing, FormulaSource } from '@quadside/rules/markup/types';
import { createContext } from 'react';

interface MarkdownOptions {
  selectable: boolean;
  paths: string[];
  drawings: Map<FormulaSource, FormulaDrawing | null | undefined>;
}

export const MarkdownContext = createContext<MarkdownOptions>({
  selectable: false,
  paths: [],
  drawings: new Map(),
});
