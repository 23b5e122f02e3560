import {runInNewContext} from 'node:vm';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import {createSignedOutSnapshot} from '@/services/widget/createWidgetSnapshot';
import {darkColors, lightColors} from '@/styles/tokens';
import {renderAndroidWidget} from './AndroidWidget';
import {IosWidget} from './IosWidget';

function createSections(rowCount) {
  const rows = Array.from({length: rowCount}, (_, index) => ({
    name: `Filme ${index}`,
    detail: 'Netflix',
    detailColor: 'success',
    url: `matine://title/movie:${index}`,
  }));
  return [
    {
      heading: 'Lista',
      url: 'matine://watchlist',
      rows,
      emptyMessage: 'Lista vazia',
    },
    {
      heading: 'Estreias',
      url: 'matine://releases',
      rows: [],
      emptyMessage: 'Sem estreias',
    },
  ];
}

/** Returns the props of every node, depth first, after calling each component as a plain function. */
function listProps(node) {
  if (Array.isArray(node)) {
    return node.flatMap(listProps);
  }
  if (!node?.props) {
    return [];
  }
  const isComposite =
    typeof node.type === 'function' && !node.type.name.endsWith('Widget');
  return isComposite
    ? listProps(node.type(node.props))
    : [node.props, ...listProps(node.props.children)];
}

const selectStrings = values =>
  values.filter(value => typeof value === 'string');

function renderOnAndroid(snapshot, {isLarge = false, theme = 'light'} = {}) {
  const allProps = listProps(
    renderAndroidWidget(snapshot, isLarge ? 380 : 190, 1)[theme],
  );
  return {
    texts: selectStrings(allProps.map(props => props.text)),
    urls: selectStrings(allProps.map(props => props.clickActionData?.uri)),
    background: allProps[0].style.backgroundColor,
  };
}

/** Evaluates the layout's source text in an empty context, as the widget extension does. */
function renderOnIos([{sections}], {isLarge = false, theme = 'light'} = {}) {
  const createNode = (type, props) => ({type, props});
  const viewNames = ['Capsule', 'HStack', 'Link', 'Spacer', 'Text', 'VStack'];
  const renderLayout = runInNewContext(`(${IosWidget})`, {
    ...modifiers,
    ...Object.fromEntries(viewNames.map(name => [name, name])),
    _jsx: createNode,
    _jsxs: createNode,
  });
  const allProps = listProps(
    renderLayout(
      {sections, lightColors, darkColors},
      {
        colorScheme: theme,
        widgetFamily: isLarge ? 'systemLarge' : 'systemMedium',
      },
    ),
  );
  return {
    texts: selectStrings(allProps.map(props => props.children)),
    urls: selectStrings(allProps.map(props => props.destination)),
    background: allProps[0].modifiers[0].style.color,
  };
}

const createSnapshot = rowCount => [
  {startTimeMs: 0, sections: createSections(rowCount)},
];

describe.each([
  ['Android', renderOnAndroid],
  ['iOS', renderOnIos],
])('the %s layout', (_platform, renderWidget) => {
  it('shows the rows of a section, or else its empty message', () => {
    expect(renderWidget(createSnapshot(1)).texts).toEqual([
      'Lista',
      'Filme 0',
      'Netflix',
      'Estreias',
      'Sem estreias',
    ]);
  });

  it('links each section and title', () => {
    expect(new Set(renderWidget(createSnapshot(1)).urls)).toEqual(
      new Set([
        'matine://watchlist',
        'matine://title/movie:0',
        'matine://releases',
      ]),
    );
  });

  it.each([
    [3, false],
    [7, true],
  ])('fits %i rows when isLarge is %s', (expectedRowCount, isLarge) => {
    const {texts} = renderWidget(createSnapshot(7), {isLarge});

    expect(texts.filter(text => text.startsWith('Filme'))).toHaveLength(
      expectedRowCount,
    );
  });

  it.each([
    ['light', lightColors],
    ['dark', darkColors],
  ])('follows the %s system theme', (theme, colors) => {
    expect(renderWidget(createSnapshot(1), {theme}).background).toBe(
      colors.surface,
    );
  });

  it('invites a signed-out user to sign in', () => {
    expect(renderWidget(createSignedOutSnapshot('en')).texts).toEqual([
      'Matinê',
      expect.stringMatching(/^Sign in/),
    ]);
  });
});

it('draws the latest started entry on Android', () => {
  const snapshot = [
    {startTimeMs: 0, sections: createSections(1)},
    {startTimeMs: 1, sections: createSections(0)},
    {startTimeMs: Infinity, sections: createSections(2)},
  ];

  expect(renderOnAndroid(snapshot).texts).toContain('Lista vazia');
});
