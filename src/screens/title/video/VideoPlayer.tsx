import {useIsFocused} from '@react-navigation/native';
import {DangerCircleIcon} from '@solar-icons/react-native/linear/danger-circle';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAdapters} from '@/adapters/AdaptersContext';
import {Thumbnail} from '@/components/artwork/Thumbnail';
import {AppText} from '@/components/base/AppText';
import {Button} from '@/components/base/Button';
import {useIsForeground} from '@/hooks/device/useIsForeground';
import {useIsOnline} from '@/hooks/device/useIsOnline';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {createThemedStyles, useColors} from '@/styles/theme';
import {spacing} from '@/styles/tokens';
import type {TitleProps} from '../TitleProps';
import {usePlayerFrame} from './usePlayerFrame';

interface VideoPlayerProps extends TitleProps {
  youtubeKey: string;
  onEnd(): void;
}

export function VideoPlayer({
  title,
  youtubeKey,
  onEnd,
}: VideoPlayerProps): ReactNode {
  const {t} = useTranslation(['title', 'common']);
  const styles = useStyles();
  const colors = useColors();
  const {TrailerPlayer} = useAdapters();
  const {isLargeText} = useScreenLayout();
  const frame = usePlayerFrame();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  const isPlayable = isOnline && !hasFailed;
  return (
    <Thumbnail
      path={isPlayable ? title.backdropPath : null}
      width={frame.width}
      tintSeed={title.name}
      style={frame}>
      {isPlayable && isFocused && isForeground && (
        <View style={StyleSheet.absoluteFill}>
          <TrailerPlayer
            youtubeKey={youtubeKey}
            isMuted={false}
            hasControls
            onEnd={onEnd}
            onError={() => setHasFailed(true)}
          />
        </View>
      )}
      {!isPlayable && (
        <View style={[StyleSheet.absoluteFill, styles.failure]}>
          {!isLargeText && (
            <DangerCircleIcon size={32} color={colors.onColor} />
          )}
          <AppText
            role="alert"
            variant="bodyStrong"
            color="onColor"
            align="center">
            {t(isOnline ? 'videos.failed' : 'videos.offline')}
          </AppText>
          {isOnline && (
            <Button
              label={t('common:retry')}
              variant="white"
              isCompact
              onPress={() => setHasFailed(false)}
            />
          )}
        </View>
      )}
    </Thumbnail>
  );
}

const useStyles = createThemedStyles(colors => ({
  failure: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.scrim,
  },
}));
