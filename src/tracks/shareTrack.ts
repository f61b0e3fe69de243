import { formatTrackGpx, GPX_MIME_TYPE } from '@/gpx/gpxWriter';
import { createSafeFileName, type FileSharer } from '@/services/fileSharer';
import { getCalendarDate } from '@/time/melbourneTime';

import type { TrackPath } from './trackPath';
import type { Track } from './trackStore';

/** Opens the share sheet with every point of the track as GPX. Rejects on failure. */
export async function shareTrack(
  fileSharer: FileSharer,
  { name, startTimeMs }: Track,
  { segments }: TrackPath,
): Promise<void> {
  await fileSharer.shareFile({
    fileName: createSafeFileName(`${getCalendarDate(startTimeMs)} ${name}`, 'gpx'),
    text: await formatTrackGpx({ name, segments }),
    mimeType: GPX_MIME_TYPE,
  });
}
