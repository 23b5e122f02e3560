import {difference, union} from 'es-toolkit';
import type {WatchlistItemRow} from '../../db/schema/watchlist.js';
import {addDays, toBrazilDate, type IsoDate} from '../../time/brazilDate.js';
import type {Availability} from './getTitleAvailability.js';

const ADVANCE_ALERT_DAYS = 7;

type ReleaseAlert = WatchlistItemRow['releaseAlertsSent'][number];

interface AlertWindow {
  today: IsoDate;
  /** The latest release date that is due an advance alert today. */
  endDate: IsoDate;
}

export interface ItemEvaluation {
  /** The item as it must be stored, with the due alerts recorded. */
  item: WatchlistItemRow;
  newServiceIds: string[];
  releaseAlert: ReleaseAlert | null;
}

export function getAlertWindow(now: Date): AlertWindow {
  const today = toBrazilDate(now);
  return {today, endDate: addDays(today, ADVANCE_ALERT_DAYS)};
}

function evaluateRelease(
  releaseDate: IsoDate | null,
  sentAlerts: ReleaseAlert[],
  {today, endDate}: AlertWindow,
): {dueAlert: ReleaseAlert | null; sentAlerts: ReleaseAlert[]} {
  if (releaseDate === null || releaseDate < today) {
    return {dueAlert: null, sentAlerts};
  }
  if (releaseDate > endDate) {
    return {dueAlert: null, sentAlerts: []};
  }
  const alert = releaseDate === today ? 'd0' : 'd7';
  return {
    dueAlert: sentAlerts.includes(alert) ? null : alert,
    sentAlerts: union(sentAlerts, [alert]),
  };
}

export function evaluateItem(
  stored: WatchlistItemRow,
  availability: Availability,
  alertWindow: AlertWindow,
): ItemEvaluation {
  const newServiceIds = difference(
    availability.providersFlatrate,
    stored.notifiedProviderIds,
  );
  const {dueAlert, sentAlerts} = evaluateRelease(
    availability.releaseDateBR,
    stored.releaseAlertsSent,
    alertWindow,
  );
  const arrivalDate =
    stored.state === 'waiting' ? alertWindow.today : stored.availableSince;
  return {
    item: {
      ...stored,
      ...availability,
      availableSince: availability.state === 'available' ? arrivalDate : null,
      notifiedProviderIds: [...stored.notifiedProviderIds, ...newServiceIds],
      releaseAlertsSent: sentAlerts,
    },
    newServiceIds,
    releaseAlert: dueAlert,
  };
}
