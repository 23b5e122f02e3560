// The library calls these components as plain functions, so React Compiler must not add hooks to them.
'use no memo';

import type {ReactElement} from 'react';
import {
  FlexWidget,
  TextWidget,
  type ClickActionProps,
  type ColorProp,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import type {
  WidgetRow,
  WidgetSection,
  WidgetSnapshot,
} from '@/adapters/WidgetStore';
import {
  darkColors,
  fonts,
  lightColors,
  radii,
  type ColorName,
  type Colors,
} from '@/styles/tokens';

const PADDING = 12;
const HEADING_HEIGHT = 24;
const ROW_HEIGHT = 44;
/** With no width of its own, a child of a row takes an equal share. */
const EQUAL_SHARE = {flex: 1, width: 0};

type WidgetColors = Record<ColorName, ColorProp>;

function createLinkProps(
  uri: string,
  accessibilityLabel: string,
): ClickActionProps {
  return {clickAction: 'OPEN_URI', clickActionData: {uri}, accessibilityLabel};
}

interface LineProps {
  text: string;
  color: ColorProp;
  fontFamily: string;
  fontSize: number;
}

function Line({text, ...style}: LineProps): ReactElement {
  return <TextWidget text={text} maxLines={1} truncate="END" style={style} />;
}

function Row({
  row,
  colors,
}: {
  row: WidgetRow;
  colors: WidgetColors;
}): ReactElement {
  const detailColor = colors[row.detailColor];
  return (
    <FlexWidget
      {...createLinkProps(row.url, `${row.name}, ${row.detail}`)}
      style={{
        width: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
        paddingVertical: 5,
      }}>
      <FlexWidget
        style={{
          width: 3,
          height: 28,
          marginRight: 8,
          borderRadius: 2,
          backgroundColor: detailColor,
        }}
      />
      <FlexWidget style={EQUAL_SHARE}>
        <Line
          text={row.name}
          color={colors.text}
          fontFamily={fonts.semiBold}
          fontSize={13}
        />
        <Line
          text={row.detail}
          color={detailColor}
          fontFamily={fonts.regular}
          fontSize={11}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

interface ColumnProps {
  section: WidgetSection;
  rowCount: number;
  colors: WidgetColors;
}

function Column({
  section: {heading, url, rows, emptyMessage},
  rowCount,
  colors,
}: ColumnProps): ReactElement {
  return (
    <FlexWidget
      {...createLinkProps(
        url,
        rows.length > 0 ? heading : `${heading}, ${emptyMessage}`,
      )}
      style={{...EQUAL_SHARE, height: 'match_parent'}}>
      <Line
        text={heading}
        color={colors.accent}
        fontFamily={fonts.extraBold}
        fontSize={13}
      />
      {rows.slice(0, rowCount).map(row => (
        <Row key={row.url} row={row} colors={colors} />
      ))}
      {rows.length === 0 && (
        <TextWidget
          text={emptyMessage}
          style={{
            marginTop: 6,
            color: colors.secondaryText,
            fontFamily: fonts.regular,
            fontSize: 13,
          }}
        />
      )}
    </FlexWidget>
  );
}

/** Renders the snapshot's current entry in both themes; the launcher picks one. */
export function renderAndroidWidget(
  snapshot: WidgetSnapshot,
  height: number,
  fontScale: number,
): WidgetRepresentation {
  const {sections} =
    snapshot.filter(({startTimeMs}) => startTimeMs <= Date.now()).at(-1) ??
    snapshot[0];
  const rowsHeight = (height - 2 * PADDING) / fontScale - HEADING_HEIGHT;
  const rowCount = Math.max(1, Math.floor(rowsHeight / ROW_HEIGHT));

  function renderTheme(themeColors: Colors): ReactElement {
    const colors = themeColors as WidgetColors;
    return (
      <FlexWidget
        clickAction="OPEN_APP"
        style={{
          width: 'match_parent',
          height: 'match_parent',
          flexDirection: 'row',
          flexGap: PADDING,
          padding: PADDING,
          borderRadius: radii.card,
          backgroundColor: colors.surface,
        }}>
        {sections.map(section => (
          <Column
            key={section.url}
            section={section}
            rowCount={rowCount}
            colors={colors}
          />
        ))}
      </FlexWidget>
    );
  }

  return {light: renderTheme(lightColors), dark: renderTheme(darkColors)};
}
