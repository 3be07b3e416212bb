declare module '*.pdf' {
  /** Metro's identifier of the bundled asset. */
  const assetModule: number;
  export default assetModule;
}
