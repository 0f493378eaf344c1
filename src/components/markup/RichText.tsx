import { hasMarkup } from '@quadside/rules/markup/syntax';
import { memo, useEffect, useState, type ComponentType, type ReactElement } from 'react';
// Registers the endpoint at start-up, when its stored responses are restored.
import '../../store/api/formulasApi';
import { LinkedText } from '../common/LinkedText';

interface RichTextProps {
  text: string;
  selectable?: boolean;
}

let LoadedMarkdown: ComponentType<RichTextProps> | undefined;

/** A post, comment, answer or feedback. The Markdown renderer loads when a text first needs it. */
export const RichText = memo(function RichText(props: RichTextProps): ReactElement {
  const isMarkdown = hasMarkup(props.text);
  const [Markdown, setMarkdown] = useState(() => LoadedMarkdown);

  useEffect(() => {
    if (!isMarkdown || Markdown) return;
    import('./Markdown').then(
      (module) => {
        LoadedMarkdown = module.Markdown;
        setMarkdown(() => module.Markdown);
      },
      // The source stays on screen, and the next mount retries the download.
      () => undefined,
    );
  }, [isMarkdown, Markdown]);

  return isMarkdown && Markdown ? <Markdown {...props} /> : <LinkedText {...props} showMentions />;
});
