import { MAX_FORMULA_COUNT, MAX_FORMULA_LENGTH } from '@quadside/rules/markup/schemas';
import { useMemo, type ReactElement } from 'react';
import { useRenderFormulasQuery } from '../../store/api/formulasApi';
import { LinkedText } from '../common/LinkedText';
import { MarkdownBlocks } from './MarkdownBlocks';
import { MarkdownContext } from './MarkdownContext';
import { listFormulas, parseMarkdown } from './parseMarkdown';

// A formula that a busy server skipped is requested again, but not whenever a row scrolls into view.
const MAX_DRAWING_AGE_SECONDS = 5 * 60;

interface MarkdownProps {
  text: string;
  selectable?: boolean;
}

export function Markdown({ text, selectable = false }: MarkdownProps): ReactElement {
  const nodes = useMemo(() => parseMarkdown(text), [text]);
  const sources = useMemo(
    () =>
      listFormulas(nodes ?? [])
        .filter(({ tex }) => tex !== '' && tex.length <= MAX_FORMULA_LENGTH)
        .slice(0, MAX_FORMULA_COUNT),
    [nodes],
  );
  const { currentData } = useRenderFormulasQuery(sources, {
    skip: sources.length === 0,
    refetchOnMountOrArgChange: MAX_DRAWING_AGE_SECONDS,
  });
  const options = useMemo(
    () => ({
      selectable,
      paths: currentData?.paths ?? [],
      drawings: new Map(sources.map((source, index) => [source, currentData?.drawings[index]])),
    }),
    [selectable, sources, currentData],
  );

  if (!nodes) return <LinkedText text={text} selectable={selectable} showMentions />;
  return (
    <MarkdownContext value={options}>
      <MarkdownBlocks nodes={nodes} />
    </MarkdownContext>
  );
}
