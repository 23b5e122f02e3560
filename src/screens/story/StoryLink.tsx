import type {ReactNode} from 'react';
import {Text} from 'react-native';
import {useOpenWebPage} from '@/hooks/navigation/useOpenWebPage';
import {useOpenTitle} from '@/hooks/navigation/useStackNavigation';
import type {TitleSummary} from '@/services/api/generated/api';
import {createThemedStyles} from '@/styles/theme';
import {fonts} from '@/styles/tokens';

const WEB_URL_PATTERN = /^https?:\/\//i;

interface StoryLinkProps {
  href: string;
  titles: TitleSummary[];
  children: ReactNode;
}

/** Shows as plain text unless `href` is a web address or names one of `titles`. */
export function StoryLink({href, titles, children}: StoryLinkProps): ReactNode {
  const styles = useStyles();
  const openTitle = useOpenTitle();
  const openWebPage = useOpenWebPage();
  const title = titles.find(({id}) => href === `title:${id}`);
  if (!title && !WEB_URL_PATTERN.test(href)) {
    return <Text>{children}</Text>;
  }
  return (
    <Text
      role="link"
      onPress={() => (title ? openTitle(title.id) : openWebPage(href))}
      style={styles.link}>
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles(colors => ({
  link: {
    fontFamily: fonts.semiBold,
    color: colors.accent,
    textDecorationLine: 'underline',
  },
}));
