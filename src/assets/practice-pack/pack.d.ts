declare module '*.pack' {
  const assetId: number;
  export default assetId;
}
