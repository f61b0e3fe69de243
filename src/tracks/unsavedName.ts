import { router } from 'expo-router';

let unsavedName: string | null = null;

/** Opens the track's sheet again, with `name` in its name form. */
export function reopenTrackRename(trackId: string, name: string): void {
  // Route parameters cannot carry typed text unchanged, as the router decodes them twice.
  unsavedName = name;
  router.push({ pathname: '/track/[id]', params: { id: trackId, resume: 'rename' } });
}

/** `resume` is the route's parameter. Returns null unless `reopenTrackRename` opened the route. */
export function getUnsavedName(resume: string | undefined): string | null {
  return resume === 'rename' ? unsavedName : null;
}
