declare module '*.html' {
  /** Metro's asset module id, for `expo-asset`. */
  const moduleId: number;
  export default moduleId;
}
