import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SegmentedControl} from '@/components/base/SegmentedControl';
import {KeyboardAvoidingContent} from '@/components/layout/KeyboardAvoidingContent';
import {TitlePicker} from '@/components/titles/TitlePicker';
import {useFormatDecade} from '@/hooks/formatting/useFormatDecade';
import {
  useListColumnCount,
  useScreenLayout,
} from '@/hooks/layout/useScreenLayout';
import type {QuizScopes} from '@/services/api/generated/api';
import {DEFAULT_QUESTION_COUNT} from '@/services/quiz/questionCountLimits';
import {spacing} from '@/styles/tokens';
import type {MatchSettings} from './MatchSetup';
import {TileScopeSetup} from './TileScopeSetup';
import {TitleScopeSetup} from './TitleScopeSetup';
import {WatchedScopeSetup} from './WatchedScopeSetup';

const SCOPE_TYPES = ['genre', 'decade', 'title', 'watched'] as const;

interface BuilderFormProps {
  scopes: QuizScopes;
  initialTitleId: string | undefined;
}

export function BuilderForm({
  scopes,
  initialTitleId,
}: BuilderFormProps): ReactNode {
  const {t} = useTranslation('quiz');
  const formatDecade = useFormatDecade();
  const {bottomPadding} = useScreenLayout();
  const columnCount = useListColumnCount();
  const [scopeType, setScopeType] = useState<(typeof SCOPE_TYPES)[number]>(
    initialTitleId ? 'title' : 'genre',
  );
  const [titleId, setTitleId] = useState(initialTitleId);
  const [settings, setSettings] = useState<MatchSettings>({
    questionCount: DEFAULT_QUESTION_COUNT,
    mode: 'competitive',
  });
  const settingsProps = {settings, onSettingsChange: setSettings};

  const genreOptions = scopes.genres.map(({genreId, name, questionCount}) => ({
    scope: {genreId},
    name,
    monogram: name.slice(0, 2),
    questionCount,
  }));
  const decadeOptions = scopes.decades.map(({decade, questionCount}) => ({
    scope: {decade},
    name: formatDecade(decade),
    monogram: String(decade).slice(2),
    questionCount,
  }));

  return (
    <KeyboardAvoidingContent>
      <View style={styles.scopeTypes}>
        <SegmentedControl
          options={SCOPE_TYPES.map(value => ({
            value,
            label: t(`builder.scope.${value}`),
          }))}
          selectedValue={scopeType}
          onSelect={value => setScopeType(value)}
        />
      </View>
      <View style={[styles.setup, {paddingBottom: bottomPadding}]}>
        {scopeType === 'genre' && (
          <TileScopeSetup options={genreOptions} {...settingsProps} />
        )}
        {scopeType === 'decade' && (
          <TileScopeSetup options={decadeOptions} {...settingsProps} />
        )}
        {scopeType === 'title' &&
          (titleId === undefined ? (
            <TitlePicker
              columnCount={columnCount}
              onSelect={title => setTitleId(title.id)}
            />
          ) : (
            <TitleScopeSetup
              titleId={titleId}
              onClear={() => setTitleId(undefined)}
              {...settingsProps}
            />
          ))}
        {scopeType === 'watched' && (
          <WatchedScopeSetup
            availableCount={scopes.watchedQuestionCount}
            {...settingsProps}
          />
        )}
      </View>
    </KeyboardAvoidingContent>
  );
}

const styles = StyleSheet.create({
  scopeTypes: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: 12,
  },
  setup: {flex: 1},
});
