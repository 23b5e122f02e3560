import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {AppText} from '@/components/base/AppText';
import {ProgressRing} from '@/components/base/ProgressRing';
import {useIsForeground} from '@/hooks/device/useIsForeground';
import type {QuestionTimer} from '@/services/quiz/quizTypes';
import {fonts} from '@/styles/tokens';
import {playSelectionHaptic} from '@/utils/haptics';

const TICK_INTERVAL_MS = 200;
const WARNING_SECONDS = 5;

function getRemainingSeconds(deadlineMs: number): number {
  return Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000));
}

interface CountdownProps {
  timer: QuestionTimer;
  isRunning: boolean;
  onExpire(): void;
}

/** Owns its ticks, so that they render nothing else. It reads the clock, because timers stop in the background. */
export function Countdown({
  timer: {deadlineMs, durationMs},
  isRunning,
  onExpire,
}: CountdownProps): ReactNode {
  const {t} = useTranslation('quiz');
  const isTicking = useIsForeground() && isRunning;
  const [seconds, setSeconds] = useState(() => getRemainingSeconds(deadlineMs));
  const fraction = useSharedValue((seconds * 1000) / durationMs);
  const notifyExpired = useEffectEvent(onExpire);

  useEffect(() => {
    if (!isTicking) {
      return;
    }
    const remainingMs = Math.max(0, deadlineMs - Date.now());
    fraction.set(remainingMs / durationMs);
    // The ring is information, so reduced motion must not skip to its end.
    fraction.set(
      withTiming(0, {
        duration: remainingMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    const ticker = setInterval(
      () => setSeconds(getRemainingSeconds(deadlineMs)),
      TICK_INTERVAL_MS,
    );
    return () => {
      clearInterval(ticker);
      cancelAnimation(fraction);
    };
  }, [isTicking, deadlineMs, durationMs, fraction]);

  useEffect(() => {
    if (isRunning && seconds === 0) {
      fraction.set(0);
      notifyExpired();
    } else if (isRunning && seconds <= WARNING_SECONDS) {
      playSelectionHaptic();
    }
  }, [isRunning, seconds, fraction]);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('match.secondsLeft', {seconds})}>
      <ProgressRing fraction={fraction} size={50} strokeWidth={4.5}>
        <AppText
          variant="section"
          color={seconds <= WARNING_SECONDS ? 'error' : 'text'}
          maxFontSizeMultiplier={1.3}
          style={styles.seconds}>
          {seconds}
        </AppText>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  seconds: {fontFamily: fonts.extraBold, fontVariant: ['tabular-nums']},
});
