import type {ReactNode} from 'react';
import {useMarkdown} from 'react-native-marked';
import {useOpenWebPage} from '@/hooks/navigation/useOpenWebPage';
import {useOpenTitle} from '@/hooks/navigation/useStackNavigation';
import type {Story} from '@/services/api/generated/api';
import {useColors} from '@/styles/theme';
import {StoryRenderer} from './StoryRenderer';
import {useMarkdownStyles} from './useMarkdownStyles';

const WEB_URL_PATTERN = /^https?:\/\//i;

export function StoryBody({story}: {story: Story}): ReactNode {
  const styles = useMarkdownStyles();
  const colors = useColors();
  const openTitle = useOpenTitle();
  const openWebPage = useOpenWebPage();

  function getLinkAction(href: string): (() => void) | null {
    const title = story.titles.find(({id}) => href === `title:${id}`);
    if (title) {
      return () => openTitle(title.id);
    }
    return WEB_URL_PATTERN.test(href) ? () => openWebPage(href) : null;
  }

  return useMarkdown(story.body, {
    renderer: new StoryRenderer(getLinkAction, colors),
    styles,
  });
}
