import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSnapshot } from 'valtio';

import { useIsAllowed } from '@/billing/entitlementStore';
import { useNowMs } from '@/services/clockStore';
import { useSettings } from '@/settings/settingsStore';
import { draftPinStore } from '@/spots/draftPinStore';
import { useTargets } from '@/spots/targets';
import { MINUTE_MS } from '@/time/durations';
import { addMapTrackListener, getMapTrackSegments } from '@/tracks/mapTrack';
import { mapFocusStore } from '@/ui/mapFocusStore';
import { useAppColorScheme } from '@/ui/theme';
import { useIsMotionReduced } from '@/ui/useIsMotionReduced';
import { useForecast } from '@/weather/useForecast';

import { mapMarkerStore, setUserPosition } from '../mapMarkerStore';
import { useMapTime } from '../mapTimeStore';
import { cameraRecord } from '../mapViewStore';
import type { MapViewport } from '../protocol/messages';
import type { SendMessage } from '../useMapPage';
import { useVisibleLayers } from '../useVisibleLayers';

interface MapPageSyncProps {
  send: SendMessage;
  viewport: MapViewport;
  isActive: boolean;
}

/** Location is not watched outside a recording, so an old fix is hidden. */
const USER_POSITION_LIFETIME_MS = 3 * MINUTE_MS;

function useCameraSync(send: SendMessage, viewport: MapViewport): void {
  const { focus } = useSnapshot(mapFocusStore);
  const coveredHeight = viewport.padding.bottom;

  // Camera commands aim at the uncovered area, so the viewport goes first.
  useEffect(() => send({ type: 'setViewport', viewport }), [send, viewport]);
  useEffect(() => send({ type: 'setCamera', camera: cameraRecord.state.value.camera }), [send]);
  useEffect(() => {
    send({ type: 'setSelectedSpot', id: (focus && 'targetId' in focus && focus.targetId) || null });
    if (!focus) return;
    send(
      'bounds' in focus
        ? { type: 'fitBounds', bounds: focus.bounds }
        : { type: 'revealPosition', position: focus.position },
    );
  }, [send, focus, coveredHeight]);
}

function useLayerSync(send: SendMessage): void {
  const { currentMode, weatherLayer, isSeabedVisible, areDryingBanksVisible } = useVisibleLayers();
  const { speedUnit } = useSettings();
  const { fontScale } = useWindowDimensions();
  const colorScheme = useAppColorScheme();
  const isMotionReduced = useIsMotionReduced();
  const { grid } = useForecast();
  const allowedGrid = useIsAllowed('weather') ? grid : null;

  useEffect(() => send({ type: 'setWeather', grid: allowedGrid }), [send, allowedGrid]);
  useEffect(() => {
    const choices = { currentMode, weatherLayer, isSeabedVisible, areDryingBanksVisible };
    send({
      type: 'setLayers',
      layers: { ...choices, colorScheme, isMotionReduced, speedUnit, fontScale },
    });
  }, [
    send,
    currentMode,
    weatherLayer,
    isSeabedVisible,
    areDryingBanksVisible,
    colorScheme,
    isMotionReduced,
    speedUnit,
    fontScale,
  ]);
}

function useMarkerSync(send: SendMessage): void {
  const targets = useTargets();
  const { position: pinPosition, spotId: editedSpotId } = useSnapshot(draftPinStore);
  const { tappedPosition, userPosition, userPositionTimeMs } = useSnapshot(mapMarkerStore);
  const recentUserPosition =
    useNowMs() - userPositionTimeMs <= USER_POSITION_LIFETIME_MS ? userPosition : null;

  useEffect(() => {
    const spots = targets
      .filter(({ id, isHidden }) => !isHidden && id !== editedSpotId)
      .map(({ id, kind, name, lat, lon, isFollowed }) => ({
        id,
        kind,
        name,
        lat,
        lon,
        isFollowed,
      }));
    send({ type: 'setSpots', spots });
  }, [send, targets, editedSpotId]);
  useEffect(() => send({ type: 'setDraftPin', position: pinPosition }), [send, pinPosition]);
  useEffect(
    () => send({ type: 'setTappedPoint', position: tappedPosition }),
    [send, tappedPosition],
  );
  useEffect(
    () => send({ type: 'setUserPosition', position: recentUserPosition }),
    [send, recentUserPosition],
  );
}

function useTrackSync(send: SendMessage): void {
  useEffect(() => {
    const sendTrack = (): void => send({ type: 'setTrack', segments: getMapTrackSegments() });
    sendTrack();
    return addMapTrackListener((change) => {
      if (change.type === 'replace') return sendTrack();
      send({
        type: 'appendTrackPoint',
        position: change.position,
        isSegmentStart: change.isSegmentStart,
      });
      setUserPosition(change.position, null);
    });
  }, [send]);
}

/** Sends the app's state to the page: all of it on mount, then each change. */
export function MapPageSync({ send, viewport, isActive }: MapPageSyncProps): null {
  const { timeMs } = useMapTime();
  useCameraSync(send, viewport);
  useEffect(() => send({ type: 'setCurrentField', timeMs }), [send, timeMs]);
  useEffect(() => send({ type: 'setActive', isActive }), [send, isActive]);
  useMarkerSync(send);
  useTrackSync(send);
  useLayerSync(send);
  return null;
}
