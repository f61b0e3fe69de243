/// <reference types="expo/types/metro-require" />

declare module '*.bin' {
  const assetId: number;
  export default assetId;
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.html' {
  /** Metro's asset module id, for `expo-asset`. */
  const moduleId: number;
  export default moduleId;
}
