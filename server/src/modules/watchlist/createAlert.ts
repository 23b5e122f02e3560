import {intersection, mapValues} from 'es-toolkit';
import type {NotificationType} from '../../db/schema/accounts.js';
import type {LocalizedText} from '../../i18n/locale.js';
import type {StreamingService} from '../catalog/streamingServiceSummary.js';
import type {NewNotification} from '../notifications/enqueueNotifications.js';
import {
  ALERT_HEADINGS,
  describeArrival,
  describePastRelease,
  describeUpcomingRelease,
} from './alertTexts.js';
import type {ItemEvaluation} from './evaluateItem.js';

export interface Recipient {
  id: string;
  streamingServiceIds: string[];
  limitAlertsToOwnServices: boolean;
  enabledTypes: NotificationType[];
}

interface AlertInput extends ItemEvaluation {
  recipient: Recipient;
  titleName: LocalizedText;
  /** Contains at least the services in `newServiceIds`. */
  services: StreamingService[];
}

function createArrivalAlert({
  item,
  newServiceIds,
  recipient,
  titleName,
  services,
}: AlertInput): NewNotification | null {
  const ownServiceIds = recipient.streamingServiceIds;
  const serviceIds =
    recipient.limitAlertsToOwnServices && ownServiceIds.length > 0
      ? intersection(newServiceIds, ownServiceIds)
      : newServiceIds;
  if (
    serviceIds.length === 0 ||
    !recipient.enabledTypes.includes('availability')
  ) {
    return null;
  }
  const newServices = services.filter(({id}) => serviceIds.includes(id));
  return {
    userId: item.userId,
    titleId: item.titleId,
    type: 'availability',
    heading: ALERT_HEADINGS.arrival,
    body: describeArrival(titleName, newServices),
  };
}

function createReleaseAlert({
  item,
  releaseAlert,
  recipient,
  titleName,
}: AlertInput): NewNotification | null {
  if (
    !releaseAlert ||
    !item.releaseDateBR ||
    !recipient.enabledTypes.includes('release')
  ) {
    return null;
  }
  const describeRelease =
    releaseAlert === 'd7' ? describeUpcomingRelease : describePastRelease;
  return {
    userId: item.userId,
    titleId: item.titleId,
    type: 'release',
    heading: ALERT_HEADINGS[releaseAlert],
    body: describeRelease(titleName, item.releaseDateBR),
  };
}

/** A title gets one notification per run, even when it premieres on a service. */
export function createAlert(input: AlertInput): NewNotification | null {
  const arrival = createArrivalAlert(input);
  const release = createReleaseAlert(input);
  if (!arrival || !release) {
    return arrival ?? release;
  }
  return {
    ...arrival,
    body: mapValues(
      arrival.body,
      (text, locale) => `${text}\n${release.body[locale]}`,
    ),
  };
}
