import {Markdown} from 'markdown-to-jsx/native';
import type {ReactNode} from 'react';
import type {Story} from '@/services/api/generated/api';
import {createRenderRule} from './createRenderRule';
import {useMarkdownStyles} from './useMarkdownStyles';

export function StoryBody({story}: {story: Story}): ReactNode {
  const styles = useMarkdownStyles();
  return (
    <Markdown
      options={{
        forceBlock: true,
        disableFrontmatter: true,
        renderRule: createRenderRule(story.titles),
        styles,
      }}>
      {story.body}
    </Markdown>
  );
}
