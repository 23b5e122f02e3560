import {RuleType, type MarkdownToJSX} from 'markdown-to-jsx/native';
import {StyleSheet, Text, View, type TextStyle} from 'react-native';
import {AppText} from '@/components/base/AppText';
import type {TitleSummary} from '@/services/api/generated/api';
import {fonts, spacing} from '@/styles/tokens';
import {StoryImage} from './StoryImage';
import {StoryLink} from './StoryLink';

/** The library's emphasis would reset the size and color of the heading or link around it. */
const EMPHASIS_STYLES: Record<string, TextStyle> = {
  em: {fontStyle: 'italic'},
  strong: {fontFamily: fonts.semiBold},
  del: {textDecorationLine: 'line-through'},
};
const NON_TEXT_TAG_PATTERN = /^(script|style)$/i;

/** The rule routes every link through `StoryLink`, and keeps only the text of raw HTML. */
export function createRenderRule(
  titles: TitleSummary[],
): MarkdownToJSX.Options['renderRule'] {
  return function renderNode(renderDefault, node, renderNodes, state) {
    const {key} = state;
    switch (node.type) {
      case RuleType.heading:
        return (
          <AppText
            key={key}
            role="heading"
            variant={node.level <= 2 ? 'headline' : 'section'}
            style={styles.heading}>
            {renderNodes(node.children, state)}
          </AppText>
        );
      case RuleType.textFormatted:
        return (
          <Text key={key} style={EMPHASIS_STYLES[node.tag]}>
            {renderNodes(node.children, state)}
          </Text>
        );
      case RuleType.link:
        return node.children[0]?.type === RuleType.image ? (
          <View key={key}>{renderNodes(node.children[0], state)}</View>
        ) : (
          <StoryLink key={key} href={node.target ?? ''} titles={titles}>
            {renderNodes(node.children, state)}
          </StoryLink>
        );
      case RuleType.image:
        return <StoryImage key={key} url={node.target} label={node.alt} />;
      case RuleType.htmlBlock:
        return NON_TEXT_TAG_PATTERN.test(node.tag) ? null : (
          <AppText key={key} variant="article">
            {renderNodes(node.children ?? [], state)}
          </AppText>
        );
      case RuleType.htmlSelfClosing:
        return null;
      default:
        return renderDefault();
    }
  };
}

const styles = StyleSheet.create({heading: {marginTop: spacing.lg}});
