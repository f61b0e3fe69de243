import { useState } from 'react';

import { MAX_GPX_POINT_COUNT } from '@/gpx/gpxLimits';
import { formatWaypointsGpx, GPX_MIME_TYPE, type GpxWaypoint } from '@/gpx/gpxWriter';
import { createSafeFileName } from '@/services/fileSharer';
import { useServices } from '@/services/services';

/** An export that is too large to import again, offered as files within the import limit. */
interface ExportParts {
  spots: readonly GpxWaypoint[];
  partCount: number;
  nextPartIndex: number;
}

interface SpotExport {
  hasFailed: boolean;
  parts: ExportParts | null;
  exportSpots(spots: readonly GpxWaypoint[]): Promise<void>;
  exportNextPart(parts: ExportParts): Promise<void>;
  dismissParts(): void;
}

const FILE_TITLE = 'Bayturn spots';

export function useSpotExport(): SpotExport {
  const { fileSharer } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const [parts, setParts] = useState<ExportParts | null>(null);

  async function shareSpots(spots: readonly GpxWaypoint[], title: string): Promise<boolean> {
    const fileName = createSafeFileName(title, 'gpx');
    const isShared = await fileSharer
      .shareFile({ fileName, text: formatWaypointsGpx(spots), mimeType: GPX_MIME_TYPE })
      .then(
        () => true,
        () => false,
      );
    setHasFailed(!isShared);
    return isShared;
  }

  async function exportSpots(spots: readonly GpxWaypoint[]): Promise<void> {
    const isShared = await shareSpots(spots, spots.length === 1 ? spots[0].name : FILE_TITLE);
    const partCount = Math.ceil(spots.length / MAX_GPX_POINT_COUNT);
    setParts(isShared && partCount > 1 ? { spots, partCount, nextPartIndex: 0 } : null);
  }

  async function exportNextPart({ spots, partCount, nextPartIndex }: ExportParts): Promise<void> {
    const partNumber = nextPartIndex + 1;
    const part = spots.slice(nextPartIndex * MAX_GPX_POINT_COUNT, partNumber * MAX_GPX_POINT_COUNT);
    if (!(await shareSpots(part, `${FILE_TITLE} ${partNumber} of ${partCount}`))) return;
    setParts(partNumber < partCount ? { spots, partCount, nextPartIndex: partNumber } : null);
  }

  return { hasFailed, parts, exportSpots, exportNextPart, dismissParts: () => setParts(null) };
}
