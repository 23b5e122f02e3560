import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

const EXCERPT_LENGTH = 170;
/** Text this much longer than the excerpt is not worth a tap. */
const MIN_HIDDEN_LENGTH = 60;

/** A synopsis or biography, cut at a word with a "read more" link. */
export function ExpandableText({text}: {text: string}): ReactNode {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (text.length <= EXCERPT_LENGTH + MIN_HIDDEN_LENGTH) {
    return <AppText color="secondaryText">{text}</AppText>;
  }
  const excerpt = `${text.slice(0, EXCERPT_LENGTH).replace(/[\s.,;:]+\S*$/, '')}…`;
  return (
    <Touchable
      label={text}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}>
      <AppText color="secondaryText">
        {isExpanded ? text : excerpt}{' '}
        <AppText variant="bodyStrong" color="accent">
          {t(isExpanded ? 'readLess' : 'readMore')}
        </AppText>
      </AppText>
    </Touchable>
  );
}
