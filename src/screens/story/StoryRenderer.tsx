import {Fragment, type ReactNode} from 'react';
import {StyleSheet, Text, type TextStyle} from 'react-native';
import {Renderer} from 'react-native-marked';
import {fonts, type Colors} from '@/styles/tokens';

/** Returns null for a link that must show as plain text. */
type LinkResolver = (href: string) => (() => void) | null;

/** Routes every link through `getLinkAction`, and drops raw HTML. */
export class StoryRenderer extends Renderer {
  constructor(
    private readonly getLinkAction: LinkResolver,
    private readonly colors: Colors,
  ) {
    // On Android, selectable text takes the taps meant for the links inside it.
    super({selectable: false});
  }

  override link(
    children: string | ReactNode[],
    href: string,
    style?: TextStyle,
  ): ReactNode {
    const openLink = this.getLinkAction(href);
    if (openLink === null) {
      return this.text(children, {...style, color: this.colors.text});
    }
    return (
      <Text
        key={this.getKey()}
        role="link"
        onPress={openLink}
        style={[style, styles.link, {color: this.colors.accent}]}>
        {children}
      </Text>
    );
  }

  override linkImage(_href: string, imageUrl: string, alt?: string): ReactNode {
    return this.image(imageUrl, alt);
  }

  override heading(
    children: string | ReactNode[],
    style?: TextStyle,
  ): ReactNode {
    return (
      <Text key={this.getKey()} role="heading" style={style}>
        {children}
      </Text>
    );
  }

  /** The library's table element has no key. */
  override table(...tableArguments: Parameters<Renderer['table']>): ReactNode {
    return (
      <Fragment key={this.getKey()}>{super.table(...tableArguments)}</Fragment>
    );
  }

  override html(): ReactNode {
    return null;
  }
}

const styles = StyleSheet.create({
  link: {fontFamily: fonts.semiBold, textDecorationLine: 'underline'},
});
