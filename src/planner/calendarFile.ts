import { getRandomValues } from 'expo-crypto';
import { createEvent } from 'ics';

import { createSafeFileName, type SharedFile } from '@/services/fileSharer';
import { roundWindow } from '@/slack/roundWindow';
import { MINUTE_MS } from '@/time/durations';
import { formatTime } from '@/time/formatTime';
import { getCalendarDate } from '@/time/melbourneTime';
import { formatPosition } from '@/units/coordinates';

import { formatSharedWindow, formatWindowTitle, type WindowDetails } from './windowText';

/** The event spans the window. Without two edges, it marks only the minute of the turn. */
function getEventSpan({ slack }: WindowDetails): { start: number; end: number } {
  const { startTimeMs = null, endTimeMs = null } = slack.window ? roundWindow(slack.window) : {};
  return startTimeMs !== null && endTimeMs !== null && endTimeMs > startTimeMs
    ? { start: startTimeMs, end: endTimeMs }
    : { start: slack.timeMs, end: slack.timeMs + MINUTE_MS };
}

/** An iCalendar file with one event, in UTC. Throws if the library rejects the event. */
export function createCalendarFile(details: WindowDetails): SharedFile {
  // `ics` calls the global `crypto.getRandomValues` even when given a `uid`, and Hermes has none.
  globalThis.crypto ??= { getRandomValues } as Crypto;

  const { target, slack } = details;
  const title = formatWindowTitle(details);
  const { error, value } = createEvent({
    ...getEventSpan(details),
    productId: 'Bayturn',
    // A stable id makes a second import update the event instead of duplicating it.
    uid: `${target.id}-${slack.timeMs}@bayturn`,
    title: `${title}, ${formatTime(slack.timeMs)}`,
    description: formatSharedWindow(details),
    location: formatPosition(target),
    geo: { lat: target.lat, lon: target.lon },
  });
  if (!value) throw new Error(`createEvent failed for target ${target.id}`, { cause: error });
  return {
    fileName: createSafeFileName(`${getCalendarDate(slack.timeMs)} ${title}`, 'ics'),
    text: value,
    mimeType: 'text/calendar',
  };
}
