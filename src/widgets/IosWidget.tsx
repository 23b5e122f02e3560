import {Capsule, HStack, Link, Spacer, Text, VStack} from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
} from '@expo/ui/swift-ui/modifiers';
import type {WidgetEnvironment} from 'expo-widgets';
import type {ReactElement} from 'react';
import type {WidgetRow, WidgetSection} from '@/adapters/WidgetStore';
import type {Colors} from '@/styles/tokens';

export interface IosWidgetProps {
  sections: WidgetSection[];
  lightColors: Colors;
  darkColors: Colors;
}

/**
 * The `widget` directive turns this function into source text that the widget extension
 * evaluates. It can use only its parameters and @expo/ui, nothing else from this module.
 */
export function IosWidget(
  props: IosWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const colors =
    environment.colorScheme === 'dark' ? props.darkColors : props.lightColors;
  const rowCount = environment.widgetFamily === 'systemLarge' ? 7 : 3;

  function renderLine(
    text: string,
    color: string,
    fontOptions: Parameters<typeof font>[0],
  ): ReactElement {
    return (
      <Text
        modifiers={[font(fontOptions), foregroundStyle(color), lineLimit(1)]}>
        {text}
      </Text>
    );
  }

  function renderRow(row: WidgetRow): ReactElement {
    const detailColor = colors[row.detailColor];
    return (
      <Link key={row.url} destination={row.url}>
        <HStack spacing={8}>
          <Capsule
            modifiers={[
              foregroundStyle(detailColor),
              frame({width: 3, height: 26}),
            ]}
          />
          <VStack alignment="leading" spacing={0}>
            {renderLine(row.name, colors.text, {size: 13, weight: 'semibold'})}
            {renderLine(row.detail, detailColor, {size: 11})}
          </VStack>
        </HStack>
      </Link>
    );
  }

  function renderColumn(section: WidgetSection): ReactElement {
    return (
      <VStack
        key={section.url}
        alignment="leading"
        spacing={environment.widgetFamily === 'systemLarge' ? 10 : 4}>
        <Link destination={section.url}>
          <HStack spacing={0}>
            {renderLine(section.heading, colors.accent, {
              size: 13,
              weight: 'heavy',
            })}
            <Spacer minLength={0} />
          </HStack>
        </Link>
        {section.rows.length > 0 ? (
          section.rows.slice(0, rowCount).map(renderRow)
        ) : (
          <Link destination={section.url}>
            <Text
              modifiers={[
                font({size: 13}),
                foregroundStyle(colors.secondaryText),
              ]}>
              {section.emptyMessage}
            </Text>
          </Link>
        )}
        <Spacer minLength={0} />
      </VStack>
    );
  }

  return (
    <HStack
      alignment="top"
      spacing={12}
      modifiers={[containerBackground(colors.surface, 'widget')]}>
      {props.sections.map(renderColumn)}
    </HStack>
  );
}
