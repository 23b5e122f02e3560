import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {TouchableCard} from '@/components/base/Card';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {
  useOpenTab,
  useStackNavigation,
} from '@/hooks/navigation/useStackNavigation';
import type {AppNotification} from '@/services/api/generated/api';
import {applyOpacity} from '@/styles/colorUtils';
import {createThemedStyles} from '@/styles/theme';
import {radii, spacing} from '@/styles/tokens';
import {toDeviceDate} from '@/utils/calendarDates';
import {joinDetails} from '@/utils/joinDetails';
import {NotificationArtwork} from './NotificationArtwork';
import {useDayLabel} from './useDayLabel';

const SKELETON_ROW_COUNT = 6;

export function NotificationRow({
  notification,
}: {
  notification: AppNotification;
}): ReactNode {
  const {type, heading, body, titleId, createdAt, isRead} = notification;
  const {t} = useTranslation('notifications');
  const styles = useStyles();
  const navigation = useStackNavigation();
  const openTab = useOpenTab();
  const formatDay = useDayLabel({day: 'numeric', month: 'long'});
  const status = joinDetails([
    !isRead && t('unread'),
    formatDay(toDeviceDate(new Date(createdAt))),
  ]);

  function openSubject(): void {
    if (titleId !== null) {
      navigation.push('Title', {titleId});
    } else if (type === 'trophy') {
      navigation.push('Trophies');
    } else {
      openTab('PlayTab');
    }
  }

  return (
    <TouchableCard
      label={`${heading}, ${body}, ${status}`}
      onPress={openSubject}
      style={[styles.row, !isRead && styles.unreadRow]}>
      <NotificationArtwork notification={notification} />
      <View style={styles.texts}>
        <AppText variant="overline" color={isRead ? 'secondaryText' : 'accent'}>
          {status}
        </AppText>
        <AppText variant="bodyStrong">{heading}</AppText>
        <AppText variant="caption" color="secondaryText">
          {body}
        </AppText>
      </View>
      {!isRead && <View style={styles.unreadDot} />}
    </TouchableCard>
  );
}

export function NotificationRowsSkeleton(): ReactNode {
  const styles = useStyles();
  return Array.from({length: SKELETON_ROW_COUNT}, (_, index) => (
    <SkeletonBlock
      key={index}
      height={104}
      borderRadius={radii.card}
      style={styles.row}
    />
  ));
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginTop: spacing.sm,
    marginHorizontal: spacing.gutter,
    padding: 12,
  },
  unreadRow: {borderColor: applyOpacity(colors.violet, 0.5)},
  texts: {flex: 1, gap: 2},
  unreadDot: {
    width: 10,
    height: 10,
    marginRight: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.pink,
  },
}));
