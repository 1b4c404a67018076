/** Opens when it mounts and calls one of the two callbacks. Dates are `yyyy-MM-dd`. */
export type DatePickerProps = {
  value: string;
  onPick: (value: string) => void;
  onCancel: () => void;
};
