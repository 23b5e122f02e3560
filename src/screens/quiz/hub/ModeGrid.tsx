import {LockKeyholeIcon} from '@solar-icons/react-native/bold/lock-keyhole';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useSessionStatus} from '@/hooks/account/useAccount';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import {useStartMatch} from '@/hooks/quiz/useStartMatch';
import type {MatchMode} from '@/services/api/generated/api';
import {useColors} from '@/styles/theme';
import {ModeTile} from '../ModeTile';

type TileMode = Exclude<MatchMode, 'daily'>;

const MODE_ROWS: TileMode[][] = [
  ['competitive', 'practice'],
  ['quote', 'custom'],
];

export function ModeGrid(): ReactNode {
  const {t} = useTranslation('quiz');
  const colors = useColors();
  const navigation = useStackNavigation();
  const isGuest = useSessionStatus() === 'guest';
  const {startingMode, startMatch} = useStartMatch();

  function openMode(mode: TileMode): void {
    if (mode === 'practice') {
      navigation.navigate('PracticeMatch');
    } else if (mode === 'custom') {
      navigation.navigate('QuizBuilder');
    } else {
      startMatch({mode});
    }
  }

  function renderTile(mode: TileMode): ReactNode {
    const heading = t(mode === 'custom' ? 'builder.heading' : `mode.${mode}`);
    const caption = t(`hub.caption.${mode}`);
    const isLocked = isGuest && mode !== 'practice';
    return (
      <ModeTile
        key={mode}
        mode={mode}
        label={`${heading}, ${isLocked ? t('hub.needsAccount') : caption}`}
        heading={heading}
        caption={caption}
        aria-busy={mode === startingMode}
        badge={
          isLocked ? (
            <LockKeyholeIcon size={18} color={colors.secondaryText} />
          ) : (
            mode === startingMode && (
              <ActivityIndicator aria-hidden color={colors.text} />
            )
          )
        }
        onPress={() => openMode(mode)}
      />
    );
  }

  return MODE_ROWS.map((modes, rowIndex) => (
    <View key={rowIndex} style={styles.row}>
      {modes.map(renderTile)}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
});
