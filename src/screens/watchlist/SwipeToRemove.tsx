import {TrashBinTrashIcon} from '@solar-icons/react-native/linear/trash-bin-trash';
import {useLayoutEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {AppText} from '@/components/base/AppText';
import {Touchable} from '@/components/base/Touchable';
import {useScaledWidth} from '@/hooks/layout/useScreenLayout';
import {createThemedStyles, useColors} from '@/styles/theme';
import {spacing} from '@/styles/tokens';

const ACTIONS_WIDTH = 88;

/** The list holds this state by title, because a recycled row must keep none. */
export interface SwipeState {
  isSwiped: boolean;
  onSwipeChange(isSwiped: boolean): void;
}

interface SwipeToRemoveProps extends SwipeState {
  onRemove(): void;
  children: ReactNode;
}

export function SwipeToRemove({
  isSwiped,
  onSwipeChange,
  onRemove,
  children,
}: SwipeToRemoveProps): ReactNode {
  const {t} = useTranslation('watchlist');
  const styles = useStyles();
  const colors = useColors();
  const actionsWidth = useScaledWidth(ACTIONS_WIDTH);
  const swipeableRef = useRef<SwipeableMethods>(null);

  useLayoutEffect(() => {
    const swipeable = swipeableRef.current;
    if (isSwiped) {
      return () => {
        // `reset` moves the row back without an animation, but only `close` disables its tap gesture.
        swipeable?.reset();
        swipeable?.close();
      };
    }
  }, [isSwiped]);

  return (
    <Swipeable
      ref={swipeableRef}
      testID="swipeable-row"
      overshootFriction={8}
      childrenContainerStyle={styles.content}
      onSwipeableOpenStartDrag={() => onSwipeChange(true)}
      onSwipeableClose={() => onSwipeChange(false)}
      renderRightActions={() => (
        <View style={[styles.actions, {width: actionsWidth}]}>
          {isSwiped && (
            <Touchable
              label={t('remove')}
              onPress={() => onRemove()}
              style={styles.button}>
              <TrashBinTrashIcon size={22} color={colors.onColor} />
              <AppText
                variant="captionStrong"
                color="onColor"
                numberOfLines={1}
                adjustsFontSizeToFit>
                {t('remove')}
              </AppText>
            </Touchable>
          )}
        </View>
      )}>
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {backgroundColor: colors.background},
  actions: {paddingRight: spacing.gutter, paddingVertical: 6},
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    borderRadius: 16,
    backgroundColor: colors.destructiveFill,
  },
}));
