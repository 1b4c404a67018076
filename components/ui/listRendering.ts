/**
 * Props for a `FlashList` of rows. By default it mounts two rows at a time and
 * measures the list after each pair, all before the first frame.
 */
export const LIST_RENDERING = {
  overrideProps: {initialDrawBatchSize: 8},
  drawDistance: 250,
};
